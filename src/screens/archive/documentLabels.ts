import dayjs from 'dayjs';
import round from 'lodash/round';
import type { BadgeProps } from '../../components/ui/Badge';
import { isImageType } from '../../state/files/fileTypes';
import { formatNumber } from '../../utils/numbers';
import { formatCount, joinDetails } from '../../utils/text';

export const EXPIRY_NOTICE_DAYS = 30;
const BYTES_PER_KILOBYTE = 1024;

function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatNumber(round(kilobytes / BYTES_PER_KILOBYTE, 1))} MB`;
}

/** "PDF · 240 KB" */
export function describeFile({
  mimeType,
  sizeBytes,
}: {
  mimeType: string;
  sizeBytes: number;
}): string {
  const otherType = isImageType(mimeType) ? 'Image' : 'File';
  return joinDetails(mimeType === 'application/pdf' ? 'PDF' : otherType, formatFileSize(sizeBytes));
}

/** Returns a badge for a document that has expired or is about to. */
export function getExpiryBadge(expiryDate: string | null, today: string): BadgeProps | undefined {
  const remainingDays = expiryDate ? dayjs(expiryDate).diff(today, 'day') : Infinity;
  if (remainingDays > EXPIRY_NOTICE_DAYS) {
    return undefined;
  }
  if (remainingDays < 0) {
    return { label: 'Expired', tone: 'error', icon: 'time-outline' };
  }
  const label =
    remainingDays === 0 ? 'Expires today' : `Expires in ${formatCount(remainingDays, 'day')}`;
  return { label, tone: 'warning', icon: 'time-outline' };
}
