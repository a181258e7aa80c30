export * from './logger';
export * from './report';
