import { fireEvent, screen } from '@testing-library/react-native';
import { buildStockImportReport } from '../../../dev/testing/factories/imports';
import { applyChange, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createLocalFile } from '../../../dev/testing/testFileServices';
import { ApiError } from '../../../server/src/http/apiError.ts';

/** Picks a file on which the server reports `reportValues`. */
async function openPreview(reportValues = {}, fileValues = {}) {
  const { admin } = createTestCompany();
  const importItems = jest.fn(_query => buildStockImportReport(reportValues));
  admin.backend.handlers.importStockItems = query => importItems(query);
  const { services } = await renderApp(admin, 'Stock');
  services.filePickers.pickFile.mockResolvedValue(
    await createLocalFile(services.fileStorage, {
      name: 'Stock.csv',
      mimeType: 'text/csv',
      ...fileValues,
    }),
  );
  await press('Stock options');
  await press(/^Import items/);
  await press('Choose a file');
  return importItems;
}

it('shows the rows as they will be saved', async () => {
  await openPreview();

  expect(screen.getByText('12.5 kg · minimum 2')).toBeOnTheScreen();
});

it('stores nothing before the import is confirmed', async () => {
  const importItems = await openPreview();

  expect(importItems.mock.calls).toMatchObject([[{ dryRun: true }]]);
});

it('imports with the choices of the preview', async () => {
  const importItems = await openPreview();
  await applyChange(() =>
    fireEvent(screen.getByLabelText('Use as a stock count'), 'valueChange', true),
  );
  await press(/Product/);
  await press(/Column B/);

  await press('Import 1 item');

  expect(importItems.mock.lastCall).toMatchObject([
    { dryRun: false, isStockCount: true, columns: 'name:1' },
  ]);
});

it('reports a finished import', async () => {
  await openPreview();

  await press('Import 1 item');

  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

describe('a faulty row', () => {
  const reportValues = {
    faultyCount: 1,
    faults: [{ rowNumber: 7, field: 'sku', value: 'G-1', cause: 'duplicate', otherRowNumber: 2 }],
  };

  it('is listed with its value and the cause', async () => {
    await openPreview(reportValues);

    expect(screen.getByText('Row 7 · SKU · “G-1”')).toBeOnTheScreen();
    expect(screen.getByText('Row 2 already has this one.')).toBeOnTheScreen();
  });

  it('blocks the import', async () => {
    await openPreview(reportValues);

    expect(screen.getByRole('button', { name: 'Choose the fixed file' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import 1 item' })).toBeNull();
  });
});

it.each([
  ['1.234', 'Exactly 1234', 'comma'],
  ['1,234', 'Exactly 1234', 'point'],
  ['1.234', 'About 1', 'point'],
])('reads the answer that %s is "%s" as a decimal %s', async (value, answer, decimalMark) => {
  const importItems = await openPreview({
    faultyCount: 1,
    faults: [{ rowNumber: 3, field: 'quantity', value, cause: 'ambiguous_number' }],
  });

  await press(answer);

  expect(importItems.mock.lastCall).toMatchObject([{ dryRun: true, decimalMark }]);
});

it('asks for no other file while the encoding is unanswered', async () => {
  await openPreview({
    encoding: 'utf-8',
    encodingSamples: [{ encoding: 'utf-8', text: 'Caf\uFFFD' }],
    faultyCount: 1,
    faults: [{ rowNumber: 2, field: 'name', value: 'Caf\uFFFD', cause: 'invalid_characters' }],
  });

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('offers the encodings by how they read the text', async () => {
  const importItems = await openPreview({
    encoding: 'windows-1252',
    encodingSamples: [
      { encoding: 'windows-1252', text: 'Áîëò' },
      { encoding: 'windows-1251', text: 'Болт' },
    ],
  });

  await press('Fix letters');
  await press(/Болт/);

  expect(importItems.mock.lastCall).toMatchObject([{ encoding: 'windows-1251' }]);
});

it('rejects a file above 10 MB without sending it', async () => {
  const importItems = await openPreview({}, { sizeBytes: 10 * 1024 * 1024 + 1 });

  expect(screen.getByText(/at most 20,000 rows and 10 MB/)).toBeOnTheScreen();
  expect(importItems).not.toHaveBeenCalled();
});

it('shows a row that became faulty after the preview', async () => {
  const importItems = await openPreview();
  const fault = {
    rowNumber: 2,
    field: 'barcode',
    value: '96385074',
    cause: 'barcode_taken',
    otherName: 'Rope',
  };
  importItems
    .mockImplementationOnce(() => {
      throw new ApiError('import_has_errors', 'rows.2.barcode: barcode_taken');
    })
    .mockReturnValueOnce(buildStockImportReport({ faultyCount: 1, faults: [fault] }));

  await press('Import 1 item');

  expect(screen.getByText('This barcode belongs to Rope.')).toBeOnTheScreen();
});
