import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  QRCodeReader,
  RGBLuminanceSource,
  type Reader,
} from '@zxing/library';

const LINEAR_HINTS = new Map([
  [
    DecodeHintType.POSSIBLE_FORMATS,
    [BarcodeFormat.EAN_13, BarcodeFormat.EAN_8, BarcodeFormat.UPC_A, BarcodeFormat.CODE_128],
  ],
]);

/** By default, ZXing skips so many rows that it can miss a small QR code. */
const QR_HINTS = new Map([[DecodeHintType.TRY_HARDER, true]]);

/** ZXing reads a linear barcode from rows that are 1/32 of the height apart. */
const SAMPLED_COLUMN_COUNT = 32;

interface CameraFrame {
  width: number;
  height: number;
  /** Four bytes per pixel, RGBA or BGRA, row by row. */
  buffer: ArrayBufferLike;
}

/** Returns a frame whose rows are evenly spaced columns of the given one. */
function transposeColumns({ width, height, buffer }: CameraFrame): CameraFrame {
  const pixels = new Int32Array(buffer);
  const columns = new Int32Array(SAMPLED_COLUMN_COUNT * height).map((_, index) => {
    const x = Math.floor((Math.floor(index / height) * width) / SAMPLED_COLUMN_COUNT);
    return pixels[(index % height) * width + x] ?? 0;
  });
  return { width: height, height: SAMPLED_COLUMN_COUNT, buffer: columns.buffer };
}

function createBitmap({ width, height, buffer }: CameraFrame): BinaryBitmap {
  const source = new RGBLuminanceSource(new Int32Array(buffer), width, height);
  return new BinaryBitmap(new HybridBinarizer(source));
}

function decodeBitmap(
  reader: Reader,
  bitmap: BinaryBitmap,
  hints: Map<DecodeHintType, unknown>,
): string | null {
  try {
    return reader.decode(bitmap, hints).getText();
  } catch {
    // A reader throws when it finds no code.
    return null;
  }
}

/**
 * Returns the text of a QR code in `frame`, or of an EAN-13, EAN-8, UPC-A or Code 128 barcode that
 * crosses its middle half horizontally or vertically. Returns null if there is none.
 */
export function decodeBarcode(frame: CameraFrame): string | null {
  const linearReader = new MultiFormatOneDReader(LINEAR_HINTS);
  const bitmap = createBitmap(frame);
  return (
    decodeBitmap(linearReader, bitmap, LINEAR_HINTS) ??
    decodeBitmap(linearReader, createBitmap(transposeColumns(frame)), LINEAR_HINTS) ??
    decodeBitmap(new QRCodeReader(), bitmap, QR_HINTS)
  );
}
