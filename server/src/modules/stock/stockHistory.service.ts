export { findStockHistoryPage, type HistoryFilter } from './stockHistory.queries.ts';
