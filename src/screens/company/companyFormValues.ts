import type { UpdateCompanyInput } from '../../state/api/generated/endpoints';
import { getDecimalValue } from '../../utils/decimalInput';

type CompanySettings = Required<UpdateCompanyInput>;

export type CompanyFormValues = Omit<CompanySettings, 'defaultLeaveDays'> & {
  defaultLeaveDays: string;
};

export function buildCompanyFormValues(company: CompanySettings): CompanyFormValues {
  const { name, currency, timeZone, leaveYearStartMonth, defaultLeaveDays } = company;
  return {
    name,
    currency,
    timeZone,
    leaveYearStartMonth,
    defaultLeaveDays: String(defaultLeaveDays),
  };
}

export function parseCompanyFormValues(values: CompanyFormValues): CompanySettings {
  return {
    ...values,
    name: values.name.trim(),
    defaultLeaveDays: Number(getDecimalValue(values.defaultLeaveDays)),
  };
}
