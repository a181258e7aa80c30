export { ExportPage, ExportRow } from './ExportPage';
export { DownloadButton } from './DownloadButton';
