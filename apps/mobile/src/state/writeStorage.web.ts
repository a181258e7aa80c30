import { browserStorage } from '@floodlit/client/writes';

// The same rows as AsyncStorage's, which can't report another tab's changes.
export const writeStorage = browserStorage();
