import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { describeOpeningSign } from '../financeLabels';

/** The value is the sign of an opening balance: 1 or -1. */
export function OpeningSignField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: UseControllerProps<Values, Name>,
): ReactElement {
  const { field } = useController(props);
  return (
    <ChipRow role="radiogroup" aria-label="Who owes">
      {[1, -1].map(sign => (
        <Chip
          key={sign}
          label={describeOpeningSign(sign)}
          isSelected={field.value === sign}
          onPress={() => field.onChange(sign)}
        />
      ))}
    </ChipRow>
  );
}
