export { Logo, LogoRow } from './Logo';
export { CrestRow, PhotoRow } from './rows';
export { CrestsRow, PhotosRow } from './batchRows';
