export * from './appearances';
export * from './leaders';
export * from './minutes';
export * from './playerStats';
export * from './positions';
export * from './totals';
