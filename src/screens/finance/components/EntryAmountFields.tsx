import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import type { FinanceEntryType } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatMoney } from '../../../utils/money';
import {
  formatEditableAmount,
  getBalanceChange,
  hasMethod,
  parseAmountInput,
  validateAmountInput,
} from '../amounts';
import { describeBalance } from '../financeLabels';
import type { EntryFormValues } from '../hooks/useEntryForm';
import { AmountField } from './AmountField';
import { OpeningSignField } from './OpeningSignField';

interface EntryAmountFieldsProps {
  form: UseFormReturn<EntryFormValues>;
  type: FinanceEntryType;
  /** Undefined until an account is chosen and loaded. */
  balanceMinor?: number;
  autoFocus: boolean;
}

/** The amount of a new entry, with the balance that it would leave. */
export function EntryAmountFields({
  form: { control, setValue },
  type,
  balanceMinor,
  autoFocus,
}: EntryAmountFieldsProps): ReactElement {
  const { company } = useCurrentMember();
  const { currencyExponent } = company;
  const [amount, sign] = useWatch({ control, name: ['amount', 'sign'] });
  const settlingMinor = hasMethod(type) ? -getBalanceChange(type, balanceMinor ?? 0) : 0;

  function describeOutcome(currentMinor: number) {
    if (validateAmountInput(amount, currencyExponent) !== true) {
      return `Balance now: ${describeBalance(currentMinor, company)}`;
    }
    const changeMinor = getBalanceChange(type, sign * parseAmountInput(amount, currencyExponent));
    return `Balance after: ${describeBalance(currentMinor + changeMinor, company)}`;
  }

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        size="figure"
        autoFocus={autoFocus}
        hint={balanceMinor === undefined ? undefined : describeOutcome(balanceMinor)}
      />
      {type === 'opening' && <OpeningSignField control={control} name="sign" />}
      {settlingMinor > 0 && (
        <ChipRow>
          <Chip
            label={`Full balance · ${formatMoney(settlingMinor, company)}`}
            onPress={() =>
              setValue('amount', formatEditableAmount(settlingMinor, currencyExponent), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </ChipRow>
      )}
    </>
  );
}
