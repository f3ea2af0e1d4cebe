import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.ts';
import { buildWorkbookBytes, postImport, previewImport, runImport } from '../factories/imports.ts';
import { setUpTestServer } from '../testServer.ts';
import { REQUESTS_PER_FIELD, SEED } from './fuzzOperation.ts';
import { buildDamagedFileArbitrary, invalidScalar } from './invalidValues.ts';
import { buildValueArbitrary } from './validValues.ts';

const ROW_COUNT = 500;

const server = setUpTestServer();

const cellText = fc.oneof(
  invalidScalar.map(String),
  ...[20, 64, 120].map(maxLength => buildValueArbitrary({ type: 'string', maxLength }, {})),
);

describe.each([
  {
    resource: 'stock-items',
    headers: ['Name', 'SKU', 'Barcode', 'Unit', 'Minimum', 'Quantity'],
    buildRow: index => [`Item ${index}`, `S-${index}`, `B-${index}`, 'pcs', '1', '5'],
  },
  {
    resource: 'accounts',
    headers: ['Name', 'Type', 'Tax ID', 'Phone', 'Opening balance'],
    buildRow: index => [`Account ${index}`, 'Customer', `T-${index}`, '555 0100', '25'],
  },
])('importing $resource', ({ resource, headers, buildRow }) => {
  it('stores the generated rows in which its preview finds no fault', async () => {
    const rows = fc
      .sample(fc.tuple(fc.nat(headers.length - 1), cellText), {
        seed: SEED,
        numRuns: ROW_COUNT,
        unbiased: true,
      })
      // U+0000 marks the whole file as binary.
      .map(([columnIndex, text], index) =>
        buildRow(index).with(columnIndex, text.replaceAll('\0', '')),
      );
    const admin = await createTestCompany(server);

    const { faults } = await previewImport(admin, resource, Papa.unparse([headers, ...rows]));
    const faultyRowNumbers = new Set(faults.map(fault => fault.rowNumber));
    const acceptedRows = [headers, ...rows].filter((_, index) => !faultyRowNumbers.has(index + 1));
    const report = await runImport(admin, resource, Papa.unparse(acceptedRows));

    expect(faults.length).toBeGreaterThan(0);
    expect(report.newCount).toBeGreaterThan(0);
  });

  it('returns no 5xx for a damaged workbook', async () => {
    const admin = await createTestCompany(server);
    const bytes = await buildWorkbookBytes({ Data: [headers, buildRow(1)] });

    for (const file of fc.sample(buildDamagedFileArbitrary(bytes), {
      seed: SEED,
      numRuns: REQUESTS_PER_FIELD,
      unbiased: true,
    })) {
      expect((await postImport(admin, resource, file)).status).toBeLessThan(500);
    }
  });
});
