export { HistoryPage, HistoryRow, HistorySheet } from './History';
