import { openPglite } from '../pglite';

// Opening one saves the migrated dump, so that the first stand-in starts as quickly as the rest.
await (await openPglite()).close();
