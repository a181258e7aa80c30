export * from './announcement';
export * from './messages';
export * from './news';
export * from './shortForms';
export * from './socket';
