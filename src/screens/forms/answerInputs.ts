import { requireDecimal } from '../../components/forms/validators';
import type { FormField, FormFieldType } from '../../state/api/generated/endpoints';
import { LIMITS } from '../../state/api/generated/limits';
import type { StoredFile } from '../../state/files/useFileIntake';
import type { AnswerInput, FormDraft } from '../../state/slices/draftsSlice';
import { formatDecimalInput, getDecimalValue, parseDecimalInput } from '../../utils/decimalInput';
import { getAnswer, type Answers } from './answers';

/** Inputs go by index, because react-hook-form reads a name as a path and a key can be any text. */
export interface FillFormValues {
  inputs: AnswerInput[];
}

const MAX_NUMBER = LIMITS.FormNumberAnswer.maximum;
const MAX_DIGIT_COUNT = String(MAX_NUMBER).length;

const REQUIRED_MESSAGES: Record<FormFieldType, string> = {
  text: 'Enter an answer',
  number: 'Enter a number',
  date: 'Choose a date',
  choice: 'Choose an option',
  checkbox: 'Tick this box',
  photo: 'Add a photo',
};

const validateDecimal = requireDecimal({ maxDecimals: 6, max: MAX_NUMBER, sign: 'any' });

export function getBlankInput({ type }: FormField): AnswerInput {
  return type === 'text' || type === 'number' ? '' : null;
}

export function isBlankInput(input: AnswerInput): boolean {
  return typeof input === 'string' ? input.trim() === '' : !input;
}

export function isPhotoInput(input: AnswerInput | undefined): input is StoredFile {
  return typeof input === 'object' && input !== null;
}

/** A number with more digits would be rounded on its way to the server. */
function validateNumber(text: string): true | string {
  const digits = parseDecimalInput(text).value?.replace(/\D/g, '') ?? '';
  return digits.length > MAX_DIGIT_COUNT
    ? `Use at most ${MAX_DIGIT_COUNT} digits`
    : validateDecimal(text);
}

/** Returns true, or the message to show beside the field. */
export function validateInput({ type, required }: FormField, input: AnswerInput): true | string {
  if (isBlankInput(input)) {
    return !required || REQUIRED_MESSAGES[type];
  }
  return type !== 'number' || validateNumber(String(input));
}

function convertToValue({ type }: FormField, input: AnswerInput | undefined) {
  if (type === 'checkbox') {
    return input === true;
  }
  if (typeof input !== 'string' || isBlankInput(input)) {
    return null;
  }
  return type === 'number' ? Number(getDecimalValue(input)) : input.trim();
}

/** Converts inputs that have passed validation. */
export function convertToAnswers({ version: { fields }, inputs }: FormDraft): Required<Answers> {
  return {
    values: Object.fromEntries(
      fields.map((field, index) => [field.key, convertToValue(field, inputs[index])]),
    ),
    files: fields.flatMap(({ key }, index) => {
      const input = inputs[index];
      return isPhotoInput(input) ? { ...input, fieldKey: key } : [];
    }),
  };
}

export function convertToInputs(fields: FormField[], answers: Answers): AnswerInput[] {
  return fields.map(field => {
    const answer = getAnswer(answers, field) ?? getBlankInput(field);
    return typeof answer === 'number' ? formatDecimalInput(String(answer)) : answer;
  });
}

/** Returns the inputs for `fields`, with each input of `draft` that still fits its field. */
export function restoreInputs(fields: FormField[], draft: FormDraft | undefined): AnswerInput[] {
  return fields.map(field => {
    const index = draft?.version.fields.findIndex(
      ({ key, type }) => key === field.key && type === field.type,
    );
    const input = draft?.inputs[index ?? -1];
    const isRemovedOption =
      field.type === 'choice' && !field.options?.some(option => option === input);
    return input === undefined || isRemovedOption ? getBlankInput(field) : input;
  });
}
