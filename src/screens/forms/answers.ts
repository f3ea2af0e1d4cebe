import truncate from 'lodash/truncate';
import type { FormField, FormValues } from '../../state/api/generated/endpoints';
import type { StoredFile } from '../../state/files/useFileIntake';
import type { SubmissionPayload } from '../../state/offlineQueue/handlers/forms';

const MAX_SUMMARY_LENGTH = 80;

export type Answers = Pick<SubmissionPayload, 'values'> & Partial<Pick<SubmissionPayload, 'files'>>;

/** A photo is a fileRef once it is sent, and a `StoredFile` until then. Null is no answer. */
export type Answer = FormValues[string] | StoredFile;

export function getAnswer({ values, files }: Answers, { key }: FormField): Answer {
  // A key such as `constructor` must not find an inherited property.
  const value = Object.hasOwn(values, key) ? values[key] : undefined;
  return value ?? files?.find(file => file.fieldKey === key) ?? null;
}

/** Returns the first text or choice answer, which tells a submission from the others. */
export function findSummaryAnswer(fields: FormField[], values: FormValues): string | undefined {
  const text = fields
    .filter(({ type }) => type === 'text' || type === 'choice')
    .map(field => getAnswer({ values }, field))
    .find(answer => typeof answer === 'string');
  return text && truncate(text, { length: MAX_SUMMARY_LENGTH, omission: '…' });
}
