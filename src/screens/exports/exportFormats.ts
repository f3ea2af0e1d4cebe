import type { IconName } from '../../components/ui/Icon';

interface FormatDetails {
  label: string;
  detail: string;
  icon: IconName;
  mimeType: string;
}

export const EXPORT_FORMATS = {
  pdf: {
    label: 'PDF',
    detail: 'Ready to print',
    icon: 'document-text-outline',
    mimeType: 'application/pdf',
  },
  xlsx: {
    label: 'Excel',
    detail: 'To work with',
    icon: 'grid-outline',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { label: 'CSV', detail: 'For other apps', icon: 'list-outline', mimeType: 'text/csv' },
  zip: {
    label: 'ZIP',
    detail: 'Records and files',
    icon: 'archive-outline',
    mimeType: 'application/zip',
  },
} satisfies Record<string, FormatDetails>;

export type ExportFormat = keyof typeof EXPORT_FORMATS;
