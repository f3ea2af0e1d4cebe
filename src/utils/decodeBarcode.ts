import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';

const HINTS = new Map([
  [
    DecodeHintType.POSSIBLE_FORMATS,
    [BarcodeFormat.EAN_13, BarcodeFormat.EAN_8, BarcodeFormat.UPC_A, BarcodeFormat.CODE_128],
  ],
]);

export interface CameraFrame {
  width: number;
  height: number;
  /** Four bytes per pixel, RGBA or BGRA, row by row. */
  buffer: ArrayBufferLike;
}

/**
 * Returns the text of a QR code in `frame`, or of an EAN-13, EAN-8, UPC-A or Code 128 barcode that
 * lies across its middle half. Returns null if there is none.
 */
export function decodeBarcode({ width, height, buffer }: CameraFrame): string | null {
  const source = new RGBLuminanceSource(new Int32Array(buffer), width, height);
  const bitmap = new BinaryBitmap(new HybridBinarizer(source));
  for (const reader of [new MultiFormatOneDReader(HINTS), new QRCodeReader()]) {
    try {
      return reader.decode(bitmap, HINTS).getText();
    } catch {
      // A reader throws when it finds no code.
    }
  }
  return null;
}
