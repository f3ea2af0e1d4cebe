import type { BadgeProps } from '../../components/ui/Badge';
import type { IconName } from '../../components/ui/Icon';
import type { FormField, FormFieldType, FormTemplate } from '../../state/api/generated/endpoints';
import type { Tone } from '../../theme';
import { formatCount, joinDetails } from '../../utils/text';

export const FIELD_TYPE_LABELS: Record<
  FormFieldType,
  { label: string; icon: IconName; tone: Tone }
> = {
  text: { label: 'Text', icon: 'text-outline', tone: 'neutral' },
  number: { label: 'Number', icon: 'calculator-outline', tone: 'info' },
  date: { label: 'Date', icon: 'calendar-outline', tone: 'warning' },
  choice: { label: 'Choice', icon: 'list', tone: 'secondary' },
  checkbox: { label: 'Checkbox', icon: 'checkbox-outline', tone: 'primary' },
  photo: { label: 'Photo', icon: 'camera-outline', tone: 'error' },
};

export const STATUS_BADGES: Record<FormTemplate['status'], BadgeProps & { tone: Tone }> = {
  published: { label: 'Published', tone: 'primary' },
  draft: { label: 'Draft', tone: 'warning' },
  retired: { label: 'Retired', tone: 'neutral' },
};

/** "Choice · 4 options · Required" */
export function describeField({ type, options, required }: FormField): string {
  return joinDetails(
    FIELD_TYPE_LABELS[type].label,
    !!options?.length && formatCount(options.length, 'option'),
    required && 'Required',
  );
}

/** Names the version that members fill in, or else the template's latest one. */
export function describeVersion(template: FormTemplate): string {
  const { version, fields } = template.published ?? template;
  return joinDetails(`Version ${version}`, formatCount(fields.length, 'field'));
}

export function wasEverPublished({ status, version }: FormTemplate): boolean {
  return status !== 'draft' || version > 1;
}
