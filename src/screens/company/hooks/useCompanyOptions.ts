import { useMemo } from 'react';
import { useGetCompanyOptionsQuery } from '../../../state/api/generated/endpoints';
import { getQueryState, type LoadState } from '../../../state/api/loadState';
import type { Option } from '../../../types/options';

interface CompanyChoices extends LoadState {
  currencies: Option<string>[];
  timeZones: Option<string>[];
}

/** A field shows its value before the options load, and a phone may name its zone by an alias. */
function includeValue(value: string, options: Option<string>[] = []): Option<string>[] {
  const isListed = value === '' || options.some(option => option.value === value);
  return isListed ? options : [{ value, label: value }, ...options];
}

export function useCompanyOptions(currency: string, timeZone: string): CompanyChoices {
  const { data, ...state } = getQueryState(useGetCompanyOptionsQuery());
  const options = useMemo(
    () => ({
      currencies: includeValue(
        currency,
        data?.currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` })),
      ),
      timeZones: includeValue(
        timeZone,
        data?.timeZones.map(({ id, city, name }) => ({ value: id, label: city, detail: name })),
      ),
    }),
    [data, currency, timeZone],
  );
  return { ...state, ...options };
}
