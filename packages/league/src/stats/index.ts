export * from './appearances';
export * from './leaders';
export * from './playerStats';
export * from './totals';
