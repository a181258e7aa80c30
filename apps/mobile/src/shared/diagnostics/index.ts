export { CopyReportButton } from './CopyReportButton';
export { logUncaught } from './device';
