// expo-crypto would call crypto.randomUUID, which a page on plain HTTP lacks. `uuid` adds 4 KB to the first download.
export { v4 as newId } from '@lukeed/uuid/secure';
