export * from './contract';
export * from './fileNames';
