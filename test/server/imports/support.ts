import { importRoutes, type DateOrder, type ImportKind } from '@floodlit/league/imports';
import { test as base } from '../support';
import { fingerprinter } from '../support/fingerprint';

export const MEMBERS = 'name,email,gender,club,position,role,status,member_no,photo_url,price';
export const FIXTURES = 'week,date,time,arena,home,away,home_goals,away_goals';

/** Lines of text, or bytes. */
type File = string[] | Uint8Array<ArrayBuffer>;

const sending = (file: File, query: { preview?: boolean; dateOrder?: DateOrder }) => ({
  query,
  body: Array.isArray(file) ? Buffer.from(file.join('\n')) : file,
});

export const test = base
  .extend('fingerprint', ({ db }) => fingerprinter(db))
  .extend('imports', ({ admin }) => {
    const preview = (kind: ImportKind, file: File, dateOrder?: DateOrder) =>
      admin.call(importRoutes[kind], sending(file, { preview: true, dateOrder }));
    return {
      preview,
      apply: (kind: ImportKind, file: File, dateOrder?: DateOrder) =>
        admin.call(importRoutes[kind], sending(file, { dateOrder })),
      send: (kind: ImportKind, file: File) => admin.send(importRoutes[kind], sending(file, {})),
      /** Each as "row column cause". */
      problems: async (...call: Parameters<typeof preview>) =>
        (await preview(...call)).problems.map((problem) => Object.values(problem).filter(Boolean).join(' ')),
    };
  });
