export * from './contract';
export * from './member';
export * from './passwordLinks';
export * from './permissions';
