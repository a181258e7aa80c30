export * from './FakeServer';
export * from './FakeSocket';
export * from './samples';
