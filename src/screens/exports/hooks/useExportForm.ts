import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { useSubmit } from '../../../components/forms/useSubmit';
import { hasFailureCode } from '../../../services/failure';
import { useSession } from '../../../state/session/sessionContext';
import { listPresetPeriods } from '../../../utils/periods';
import type { ExportDefinition } from '../exportDefinitions';
import type { ExportFormat } from '../exportFormats';
import { useFileExport, type FileExport } from './useFileExport';

export const CUSTOM_PERIOD_LABEL = 'Custom';
const WORKBOOK_LIMIT_MESSAGE = 'That is too much for one Excel file. CSV has no limit.';

export interface ExportValues {
  format: ExportFormat;
  periodLabel: string;
  /** The dates of a custom period. */
  from: string;
  to: string;
}

interface ExportForm extends Pick<FileExport, 'progress' | 'cancelExport'> {
  form: UseFormReturn<ExportValues>;
  submit: Action<[]>;
}

export function useExportForm(
  { url, params, fileName, formats, initialPeriod, pdfLimitMessage }: ExportDefinition,
  onFinished: () => void,
): ExportForm {
  const { today } = useSession();
  const { progress, exportFile, cancelExport } = useFileExport();
  const limitMessages: Partial<Record<ExportFormat, string>> = {
    pdf: pdfLimitMessage,
    xlsx: WORKBOOK_LIMIT_MESSAGE,
  };
  const findPreset = (label?: string) =>
    listPresetPeriods(today).find(preset => preset.label === label);
  const form = useForm<ExportValues>({
    defaultValues: {
      format: formats[0],
      periodLabel: findPreset(initialPeriod?.label)?.label ?? CUSTOM_PERIOD_LABEL,
      from: initialPeriod?.from ?? `${today.slice(0, 7)}-01`,
      to: initialPeriod?.to ?? today,
    },
  });

  async function save({ format, periodLabel, ...customPeriod }: ExportValues) {
    const period = initialPeriod && (findPreset(periodLabel) ?? customPeriod);
    const dates = period?.from ? `${period.from} to ${period.to}` : today;
    try {
      await exportFile({
        url,
        params: { ...params, from: period?.from, to: period?.to },
        fileName: `${fileName} ${dates}`,
        format,
      });
      onFinished();
    } catch (error) {
      const message = hasFailureCode(error, 'export_too_large') && limitMessages[format];
      if (!message) {
        throw error;
      }
      form.setError('root', { message });
    }
  }

  const submit = useSubmit(form, { failureTitle: 'Couldn’t share the file.', save });
  return { form, submit, progress, cancelExport };
}
