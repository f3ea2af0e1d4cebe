export const COLORS = {
  text: '#111827',
  textSecondary: '#4B5563',
  border: '#E5E7EB',
  inset: '#F3F4F6',
  primary: '#15803D',
  primaryDark: '#14532D',
  primaryLight: '#16A34A',
  primaryTint: '#DCFCE7',
  onPrimary: '#FFFFFF',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
} as const;
