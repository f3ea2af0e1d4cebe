import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../views';

export function PdfView({ uri, style, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={style}
    />
  );
}
