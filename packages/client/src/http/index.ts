export { createApi, type Api } from './api';
export * from './errors';
export * from './json';
export { pathOf, type InputArgs } from './request';
export { memoryTokens, type TokenStore } from './tokens';
