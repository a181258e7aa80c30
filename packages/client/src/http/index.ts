export { createApi, type Api } from './api';
export * from './errors';
export * from './json';
export * from './parseKnown';
export * from './serverIsNewer';
export { pathOf, type InputArgs, type RequestParts } from './request';
export { memoryTokens, type TokenStore } from './tokens';
