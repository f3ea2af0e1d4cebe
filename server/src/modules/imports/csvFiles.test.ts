import iconv from 'iconv-lite';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { postImport, previewImport } from '../../../test/factories/imports.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
let admin;

// A preview stores nothing, so the tests can share a company.
beforeAll(async () => {
  admin = await createTestCompany(server);
});

const previewItems = (content, query?) => previewImport(admin, 'stock-items', content, query);

const CLEAN = 'Name,SKU,Unit,Quantity\nCafé crème,0042,kg,12.5\nThé à la menthe,T-1,box,3\n';

describe('a saved file', () => {
  it.each(
    Object.entries({
      commas: CLEAN,
      semicolons: CLEAN.replaceAll(',', ';'),
      tabs: CLEAN.replaceAll(',', '\t'),
      'a sep= line': `sep=;\n${CLEAN.replaceAll(',', ';')}`,
      'a byte-order mark': `\uFEFF${CLEAN}`,
      CRLF: CLEAN.replaceAll('\n', '\r\n'),
      CR: CLEAN.replaceAll('\n', '\r'),
      'mixed line ends': CLEAN.replace('\n', '\r\n'),
      'a title that has another delimiter': `Stock, north, 2026\n\n${CLEAN.replaceAll(',', ';')}`,
      'empty rows': `\n${CLEAN.replaceAll('\n', '\n\n,,,\n')}`,
      'headers in another case': CLEAN.replace('Name,SKU,Unit,Quantity', 'NAME, sku ,unit,QTY'),
      'another column order': CLEAN.replace(/^(.*?),(.*)$/gm, '$2,$1'),
      'an extra column': CLEAN.replace(/^(?=.)/gm, 'Shelf,'),
      'a totals row': `${CLEAN}Total:,,,15.5\n`,
      'a totals row with a longer label': `${CLEAN}Total stock,,,15.5\n`,
      'a space before a quoted cell': CLEAN.replace(',T-1,', ', "T-1",'),
      "Excel's text formula": CLEAN.replace('0042', '="0042"'),
      'a no-break space in a name': CLEAN.replace('Café crème', 'Café\u00A0crème'),
      'a line break in a name': CLEAN.replace('Café crème', '"Café\r\ncrème"'),
      'accents as separate characters': CLEAN.normalize('NFD'),
      'a repeated header': `${CLEAN}Name,SKU,Unit,Quantity\n`,
    }),
  )('with %s gives the same rows', async (_form, content) => {
    expect(await previewItems(content)).toMatchObject({
      faults: [],
      rows: [
        { values: { name: 'Café crème', sku: '0042', unit: 'kg', quantity: '12.5' } },
        { values: { name: 'Thé à la menthe', sku: 'T-1', unit: 'box', quantity: '3' } },
      ],
    });
  });

  it.each(['4006381333931.00', '4006381333931,00', '4006381333931.0'])(
    'gives the barcode %s without its decimals',
    async barcode => {
      const report = await previewItems(`Name;SKU;Barcode\nTape;A;${barcode}`);

      expect(report.rows[0].values.barcode).toBe('4006381333931');
    },
  );

  it('is rejected without a header row', async () => {
    const { body } = await postImport(admin, 'accounts', 'Cedar;Customer;10\nBirch;Supplier;20');

    expect(body).toMatchObject({
      code: 'import_unreadable',
      message: expect.stringContaining('header'),
    });
  });

  it('numbers its rows as a spreadsheet does', async () => {
    const report = await previewItems('Stock\n\nName,SKU\n"Two\nlines",A\n\nTape,\nTotal,');

    expect(report).toMatchObject({
      headerRowNumber: 3,
      faults: [{ rowNumber: 6 }],
      skippedRowNumbers: [7],
    });
  });

  it.each([
    ['Tape,A,12,5', 'extra_cells'],
    ['"Tape,A,1\nGlue,B,2', 'invalid_quotes'],
    ['Tape,4.00638E+12,1', 'digits_lost'],
    ['Tape,A,#N/A', 'formula_error'],
    ['Ta\uFFFDe,A,1', 'invalid_characters'],
    [`Tape,${'A'.repeat(65)},1`, 'too_long'],
    ['Tape,A,-1', 'negative'],
    ['Tape,A,1.2345', 'too_many_decimals'],
    ['Tape,A,1000000000', 'too_large'],
    ['Tape,A,a dozen', 'invalid_number'],
    [',A,1', 'missing'],
  ])('reports the row %j as %s', async (row, cause) => {
    expect(await previewItems(`Name,SKU,Quantity\n${row}`)).toMatchObject({
      faults: [{ rowNumber: 2, cause }],
    });
  });
});

describe('the encoding', () => {
  describe.each([
    ['windows-1252', 'Écrou à œillet'],
    ['windows-1250', 'Łódź'],
    ['windows-1251', 'Болт М8'],
    ['windows-1253', 'Κόλλα'],
    ['windows-1254', 'Şerit metre'],
    ['windows-1255', 'בורג'],
    ['windows-1256', 'مسمار'],
    ['windows-1257', 'Skrūve'],
  ])('%s', (encoding, name) => {
    const bytes = iconv.encode(`Name;SKU\r\n${name};A-1\r\n`, encoding);

    it('is asked about', async () => {
      expect(await previewItems(bytes)).toMatchObject({
        faults: [{ field: 'name', cause: 'invalid_characters' }],
        encodingSamples: expect.arrayContaining([{ encoding, text: name }]),
      });
    });

    it('can be chosen', async () => {
      expect((await previewItems(bytes, { encoding })).rows[0].values.name).toBe(name);
    });
  });

  it('is not asked about for UTF-8', async () => {
    expect(await previewItems(CLEAN)).toMatchObject({ encoding: 'utf-8', encodingSamples: [] });
  });

  it('is asked about when no letter of the header can be decoded', async () => {
    const report = await previewItems(iconv.encode('Товар;Код\nБолт M8;42', 'windows-1251'));

    expect(report.encodingSamples).toContainEqual({ encoding: 'windows-1251', text: 'Товар' });
  });

  it('can be chosen again after a wrong choice', async () => {
    const report = await previewItems(iconv.encode('SKU;Name\nA;Болт', 'windows-1251'), {
      encoding: 'windows-1252',
    });

    expect(report.encodingSamples).toContainEqual({ encoding: 'windows-1251', text: 'Болт' });
  });

  it('is sampled from the cell with the most letters outside ASCII', async () => {
    const report = await previewItems(iconv.encode('SKU;Name\nA;Süt\nB;Şiş', 'windows-1254'));

    expect(report.encodingSamples).toContainEqual({ encoding: 'windows-1254', text: 'Şiş' });
  });

  it.each(['utf-16le', 'utf-16be'])('follows the byte order mark of %s', async encoding => {
    const bytes = iconv.encode(CLEAN, encoding, { addBOM: true });

    expect((await previewItems(bytes)).rows).toEqual((await previewItems(CLEAN)).rows);
  });

  it('is rejected as UTF-16 without a byte order mark', async () => {
    const bytes = iconv.encode(CLEAN, 'utf-16le');

    expect((await postImport(admin, 'stock-items', bytes)).body).toMatchObject({
      code: 'import_unreadable',
      message: expect.stringContaining('UTF-8'),
    });
  });
});

describe('a number with two readings', () => {
  const content = 'Name;SKU;Quantity\nTape;A;1.234';

  it('is asked about', async () => {
    expect((await previewItems(content)).faults).toEqual([
      { rowNumber: 2, field: 'quantity', value: '1.234', cause: 'ambiguous_number' },
    ]);
  });

  it.each([
    ['point', '1.234'],
    ['comma', '1234'],
  ])('follows decimalMark %s', async (decimalMark, quantity) => {
    expect((await previewItems(content, { decimalMark })).rows[0].values.quantity).toBe(quantity);
  });

  it("follows the file's other numbers", async () => {
    expect((await previewItems(`${content}\nGlue;B;2,5`)).rows[0].values.quantity).toBe('1234');
  });

  it("is asked about when the file's other numbers disagree", async () => {
    const report = await previewItems(`${content}\nGlue;B;2,5\nRope;C;2.5`);

    expect(report.faults).toMatchObject([{ cause: 'ambiguous_number' }]);
  });
});

describe('the limits', () => {
  const buildRows = rowCount =>
    ['Name,SKU', ...Array.from({ length: rowCount }, (_, index) => `Tape,${index}`)].join('\n');

  it('allow 20,000 rows', async () => {
    expect((await previewItems(buildRows(20_000))).newCount).toBe(20_000);
  });

  it.each([
    ['20,001 rows', buildRows(20_001), 'import_too_large'],
    ['more than 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'import_too_large'],
    ['an empty file', '', 'import_unreadable'],
    ['an XLS file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'import_unreadable'],
  ])('reject %s', async (_form, content, code) => {
    expect((await postImport(admin, 'stock-items', content)).body.code).toBe(code);
  });
});
