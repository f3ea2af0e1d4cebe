import type { MemberContext } from '../../context.ts';
import { createLocalTimeConverter } from '../../documents/formats.ts';
import { countLabelsPerSheet, drawLabelSheets, type Label } from '../../documents/labelSheet.ts';
import { createPdfResponse, getPaperSize } from '../../documents/pdf.ts';
import type { ExportTable } from '../../documents/table.ts';
import { ApiError } from '../../http/apiError.ts';
import type { StockItem } from '../stock/stock.schemas.ts';
import {
  findItemPage,
  findStockHistoryPage,
  getStockItem,
  type HistoryFilter,
} from '../stock/stock.service.ts';
import { loadMemberNames, mapPages } from './exportPages.ts';
import type { LabelQuery } from './exports.schemas.ts';

const MAX_LABEL_COUNT = 1000;
const MOVEMENT_LABELS = { receive: 'Received', issue: 'Issued', adjust: 'Adjusted' };

export function buildItemTable(context: MemberContext): ExportTable {
  return {
    name: 'Stock',
    columns: [
      { header: 'Name', width: 40 },
      { header: 'SKU', width: 20 },
      { header: 'Barcode', width: 20 },
      { header: 'Unit' },
      { header: 'Minimum' },
      { header: 'Quantity' },
    ],
    rowPages: mapPages(
      query => findItemPage(context, query),
      item => [
        item.name,
        item.sku,
        item.barcode,
        item.unit,
        Number(item.minQuantity),
        Number(item.quantity),
      ],
    ),
  };
}

export async function buildMovementTable(
  context: MemberContext,
  filter: HistoryFilter,
): Promise<ExportTable> {
  const getMemberName = await loadMemberNames(context);
  const convertToLocalTime = createLocalTimeConverter(context.company.timeZone);
  return {
    name: 'Stock movements',
    columns: [
      { header: 'Date', type: 'dateTime', width: 18 },
      { header: 'Item', width: 40 },
      { header: 'SKU', width: 20 },
      { header: 'Type' },
      { header: 'Change' },
      { header: 'Quantity after' },
      { header: 'Unit' },
      { header: 'By', width: 24 },
      { header: 'Note', width: 40 },
    ],
    rowPages: mapPages(
      query => findStockHistoryPage(context, { ...filter, ...query }),
      movement => [
        convertToLocalTime(movement.at),
        movement.name,
        movement.sku,
        MOVEMENT_LABELS[movement.type],
        Number(movement.quantity) * (movement.type === 'issue' ? -1 : 1),
        Number(movement.resultingQuantity),
        movement.unit,
        getMemberName(movement.userId),
        movement.note,
      ],
    ),
  };
}

function buildLabel({ name, sku, barcode }: StockItem): Label {
  return { title: name, code: barcode ?? sku, caption: barcode ? `${sku} · ${barcode}` : sku };
}

async function listLabels(
  context: MemberContext,
  { itemId, search, locale }: LabelQuery,
): Promise<Label[]> {
  if (itemId) {
    const label = buildLabel(await getStockItem(context, itemId));
    return Array.from({ length: countLabelsPerSheet(getPaperSize(locale)) }, () => label);
  }
  const { items, nextCursor } = await findItemPage(context, { search, limit: MAX_LABEL_COUNT });
  if (nextCursor) {
    throw new ApiError('export_too_large', `search matches more than ${MAX_LABEL_COUNT} items`);
  }
  return items.map(buildLabel);
}

export async function exportLabels(context: MemberContext, query: LabelQuery): Promise<Response> {
  const labels = await listLabels(context, query);
  return createPdfResponse(context, { title: 'Labels', locale: query.locale }, pdf =>
    drawLabelSheets(pdf, getPaperSize(query.locale), labels),
  );
}
