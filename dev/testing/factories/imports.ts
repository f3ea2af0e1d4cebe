/** The report on a file of one new item. */
export function buildStockImportReport(values = {}) {
  return {
    sizeBytes: 40,
    sheetNames: [''],
    sheetIndex: 0,
    encoding: 'utf-8',
    encodingSamples: [],
    headerRowNumber: 1,
    headers: [
      { title: 'Product', sample: 'Wood glue' },
      { title: 'Code', sample: 'G-1' },
    ],
    columns: [
      { field: 'name', index: 0, isUnresolved: false },
      { field: 'sku', index: 1, isUnresolved: false },
    ],
    newCount: 1,
    changedCount: 0,
    unchangedCount: 0,
    faultyCount: 0,
    faults: [],
    skippedRowNumbers: [],
    rows: [
      {
        rowNumber: 2,
        status: 'new',
        values: {
          name: 'Wood glue',
          sku: 'G-1',
          barcode: null,
          unit: 'kg',
          minQuantity: '2',
          quantity: '12.5',
          archived: false,
        },
      },
    ],
    ...values,
  };
}
