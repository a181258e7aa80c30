export { keepUnseen } from './direct';
export { isUnsent, type Write } from './outbox';
export { memoryStorage, type WriteStorage } from './stored';
export { progressText } from './wording';
export { createWrites, type AboutWrite, type Writes } from './writes';
