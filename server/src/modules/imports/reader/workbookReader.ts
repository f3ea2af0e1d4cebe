import { mapValues } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import type { RawSheet } from './tableReader.ts';

const MAX_INFLATED_BYTES = 64 * 1024 * 1024;
/** Deflate expands about 1,000 times at most, so one step overshoots the limit by up to 8 MB. */
const INFLATE_STEP_BYTES = 8 * 1024;

const ERROR_CELL_TYPE = /(<c [^<>]*)t="e"/g;
/** An empty value is a result only if it is text. */
const UNCALCULATED_CELL = /<c ([^<>]*)><f\b[^<>]*>(?:[^<]*<\/f>)?(<v ?\/>|<v><\/v>)?<\/c>/g;

export class InflationLimitError extends Error {}

/** Returns the XML parts by path. It counts the inflated bytes, because declared sizes can be false. */
function inflateParts(bytes: Buffer): Record<string, Buffer> {
  const chunksByPath: Record<string, Uint8Array[]> = {};
  let inflatedBytes = 0;
  const unzip = new Unzip(entry => {
    if (/\.(xml|rels)$/.test(entry.name)) {
      entry.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        inflatedBytes += chunk.length;
        (chunksByPath[entry.name] ??= []).push(chunk);
      };
      entry.start();
    }
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += INFLATE_STEP_BYTES) {
    const end = start + INFLATE_STEP_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    if (inflatedBytes > MAX_INFLATED_BYTES) {
      throw new InflationLimitError(`workbook inflates to more than ${MAX_INFLATED_BYTES} bytes`);
    }
  }
  return mapValues(chunksByPath, chunks => Buffer.concat(chunks));
}

/** Turns failed and uncalculated formulas into error text. read-excel-file reads both as blank. */
function exposeFormulaErrors(part: Buffer): Buffer {
  const xml = part
    .toString()
    .replace(ERROR_CELL_TYPE, '$1t="str"')
    .replace(UNCALCULATED_CELL, (cell, attributes: string, emptyValue?: string) =>
      emptyValue && attributes.includes('t="str"')
        ? cell
        : `<c ${attributes.replace(/\bt="\w+"/, '')} t="str"><v>#CALC!</v></c>`,
    );
  return Buffer.from(xml);
}

export async function readWorkbook(bytes: Buffer): Promise<RawSheet[]> {
  const archive = zipSync(mapValues(inflateParts(bytes), exposeFormulaErrors), { level: 0 });
  const sheets = await readExcelFile(Buffer.from(archive.buffer));
  return sheets.map(({ sheet, data }) => ({ name: sheet, data }));
}
