import dayjs from 'dayjs';
import { ApiError, createFieldError } from '../../http/apiError.ts';
import { EXTENSIONS_BY_MIME_TYPE } from '../files/files.rules.ts';
import type { Role } from '../members/roles.ts';
import type { FormAnswer, FormField, FormTemplate, FormValues } from './forms.schemas.ts';

const DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const FILE_REF_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

interface AnswerRule {
  isValid(answer: FormAnswer, field: FormField): boolean;
  message: string;
}

const ANSWER_RULES: Record<FormField['type'], AnswerRule> = {
  text: { isValid: answer => typeof answer === 'string', message: 'must be a string' },
  number: { isValid: answer => typeof answer === 'number', message: 'must be a number' },
  date: {
    isValid: answer =>
      typeof answer === 'string' &&
      DATE_PATTERN.test(answer) &&
      dayjs(answer).format('YYYY-MM-DD') === answer,
    message: 'must be a YYYY-MM-DD date between 1900 and 2199',
  },
  choice: {
    isValid: (answer, { options = [] }) => options.some(option => option === answer),
    message: 'must be one of the options',
  },
  checkbox: {
    isValid: (answer, { required }) => answer === true || (answer === false && !required),
    message: 'must be a boolean, and true if required',
  },
  photo: {
    isValid: answer => typeof answer === 'string' && FILE_REF_PATTERN.test(answer),
    message: 'must be a fileRef',
  },
};

function findAnswerError(field: FormField | undefined, answer: FormAnswer | undefined) {
  if (!field) {
    return 'is not a field of this templateVersion';
  }
  if (answer === undefined) {
    return field.required ? 'is required' : undefined;
  }
  const rule = ANSWER_RULES[field.type];
  return rule.isValid(answer, field) ? undefined : rule.message;
}

/** Returns `values` without its blank answers, or throws with every key that does not fit `fields`. */
export function validateValues(fields: FormField[], values: FormValues): FormValues {
  const fieldsByKey = new Map(fields.map(field => [field.key, field]));
  const answers = new Map(
    Object.entries(values).filter(([, answer]) => answer !== null && answer !== ''),
  );
  const errors = [...new Set([...fieldsByKey.keys(), ...answers.keys()])].flatMap(key => {
    const reason = findAnswerError(fieldsByKey.get(key), answers.get(key));
    return reason ? [[`values.${key}`, reason] as const] : [];
  });
  if (errors.length > 0) {
    const message = errors.map(error => error.join(': ')).join('; ');
    throw new ApiError('invalid_value', message, { fieldErrors: Object.fromEntries(errors) });
  }
  return Object.fromEntries(answers);
}

/** A key such as `constructor` must not find an inherited property. */
export function getAnswer(values: FormValues, key: string): FormAnswer {
  return Object.hasOwn(values, key) ? (values[key] ?? null) : null;
}

/** Lists the photos of `values`, which `validateValues` returned. */
export function listPhotoAnswers(
  fields: FormField[],
  values: FormValues,
): { field: FormField; fileRef: string }[] {
  return fields
    .filter(({ key, type }) => type === 'photo' && Object.hasOwn(values, key))
    .map(field => ({ field, fileRef: String(values[field.key]) }));
}

/** Returns the file extension of the upload that answers `field`, or throws if it is no image. */
export function requirePhotoExtension({ key }: FormField, mimeType: string): string {
  const extension = mimeType.startsWith('image/') && EXTENSIONS_BY_MIME_TYPE[mimeType];
  if (!extension) {
    throw createFieldError(
      'invalid_value',
      `values.${key}`,
      `mimeType ${mimeType} is not an image`,
    );
  }
  return extension;
}

/** Any other member reads only their own submissions. */
export function canReadAllSubmissions(
  role: Role,
  template: Pick<FormTemplate, 'everyoneSeesSubmissions'>,
): boolean {
  return role === 'admin' || template.everyoneSeesSubmissions;
}
