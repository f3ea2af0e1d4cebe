import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { buildSearchText } from '../../src/text/searchText.ts';

export function parseCsv(bytes, options = {}) {
  return Papa.parse(Buffer.from(bytes).toString(), {
    delimiter: ',',
    skipEmptyLines: true,
    ...options,
  }).data;
}

export function fetchExport(member, path, query = {}) {
  return requireSuccess(member.get(`/exports/${path}?${new URLSearchParams(query)}`));
}

/** Returns one object per row, keyed by the headers. */
export async function fetchCsvRecords(member, path, query = {}) {
  return parseCsv(await fetchExport(member, path, { ...query, format: 'csv' }), { header: true });
}

export async function fetchSheetRows(member, path, query = {}) {
  return readSheet(await fetchExport(member, path, { ...query, format: 'xlsx' }));
}

/** Returns the text of each page, with single spaces between words and lines. */
export async function readPdfPages(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' '));
}

export async function fetchPdfPages(member, path, query = {}) {
  return readPdfPages(await fetchExport(member, path, query));
}

export async function fetchZipEntries(admin) {
  return unzipSync(await fetchExport(admin, 'company'));
}

export async function insertItems(server, { companyId }, count) {
  await server.pool.query(
    `insert into stock_items (id, company_id, name, sku, sku_key, unit, min_quantity, search_text, updated_at)
     select gen_random_uuid(), $1, 'bolt', n, n, 'pcs', 0, replace($3, '0', n::text), now()
     from generate_series(1, $2::integer) as n`,
    [companyId, count, buildSearchText('bolt', '0', null)],
  );
}

/** Adds `count` receipts of 1 to an item that has no movements. */
export async function insertMovements(server, { companyId, userId }, item, count) {
  await server.pool.query(
    `insert into stock_movements (id, company_id, item_id, item_revision, type, quantity, resulting_quantity, user_id, at)
     select gen_random_uuid(), $1, $2, n + 1, 'receive', 1, n, $3, now()
     from generate_series(1, $4::integer) as n`,
    [companyId, item.id, userId, count],
  );
}

/** Adds `count` sales of 1.00 on one day. */
export async function insertSales(server, { companyId, userId }, account, count) {
  await server.pool.query(
    `insert into finance_entries (id, company_id, account_id, type, amount_minor, date, user_id, created_at)
     select gen_random_uuid(), $1, $2, 'sale', 100, '2026-03-10', $3, now()
     from generate_series(1, $4::integer)`,
    [companyId, account.id, userId, count],
  );
}
