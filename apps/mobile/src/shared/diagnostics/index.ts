export { CopyReportButton } from './CopyReportButton';
export { appVersion, logUncaught } from './device';
