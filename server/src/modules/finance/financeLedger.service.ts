export { findLedgerPage, getBalanceBroughtForward } from './financeLedger.queries.ts';
