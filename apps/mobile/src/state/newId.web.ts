// expo-crypto would call crypto.randomUUID, which a page on plain HTTP lacks.
export { v4 as newId } from 'uuid';
