export { failures } from './failures';
export { isUnsent, type Write } from './outbox';
export { browserStorage, memoryStorage, type WriteStorage } from './storage';
export { progressText } from './wording';
export { createWrites, type Writes } from './writes';
