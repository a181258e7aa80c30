export * from './choices';
export * from './Form';
export * from './FormSheet';
export * from './inputs';
export * from './TimeField';
export * from './useRecordId';
