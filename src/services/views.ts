import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: string[];
  locations: number[];
  angleDegrees: number;
  style: StyleProp<ViewStyle>;
}

/** Dates are `YYYY-MM-DD`. The picker is open for as long as it is mounted. */
export interface DateDialogProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onSelect(date: string): void;
  onCancel(): void;
}

export interface PdfViewProps {
  uri: string;
  style: StyleProp<ViewStyle>;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(): void;
}

/** Components that only the platform can draw. */
export interface PlatformViews {
  Gradient: ComponentType<GradientProps>;
  DateDialog: ComponentType<DateDialogProps>;
  PdfView: ComponentType<PdfViewProps>;
}
