import has from 'lodash/has';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { convertToFailure, type FailureCode } from '../../state/api/failure';
import { describeFailure } from '../../state/api/failureMessages';
import { useAction, type Action } from '../feedback/useAction';

interface SubmitOptions<Values extends FieldValues> {
  /** The toast's title, such as "Couldn’t save the item." */
  failureTitle: string;
  /** Fields for the failures that name no field themselves. */
  fieldByCode?: Partial<Record<FailureCode, FieldPath<Values>>>;
  save(values: Values): Promise<unknown>;
}

/** Validates and saves a form. A failure shows beside its field or in a toast; the input stays. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { failureTitle, fieldByCode, save }: SubmitOptions<Values>,
): Action<[]> {
  async function saveValues(values: Values) {
    try {
      await save(values);
    } catch (error) {
      const failure = convertToFailure(error);
      const fieldNames = [
        fieldByCode?.[failure.code],
        ...Object.keys(failure.fieldErrors ?? {}),
      ].filter((name): name is FieldPath<Values> => name !== undefined && has(values, name));
      if (fieldNames.length === 0) {
        throw error;
      }
      fieldNames.forEach((name, index) =>
        form.setError(name, { message: describeFailure(failure) }, { shouldFocus: index === 0 }),
      );
    }
  }

  return useAction(failureTitle, () => form.handleSubmit(saveValues)());
}
