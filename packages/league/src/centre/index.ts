export * from './asItStands';
export * from './best';
export * from './contract';
export * from './countdown';
export * from './scorers';
export * from './swaps';
