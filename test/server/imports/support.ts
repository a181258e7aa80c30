import {
  guidedImportRoutes,
  importRoutes,
  type DateOrder,
  type ImportAnswers,
  type ImportKind,
} from '@floodlit/league/imports';
import { test as base } from '../support';
import { fingerprinter } from '../support/fingerprint';

export const MEMBERS = 'name,email,gender,club,position,role,status,member_no,photo_url,price';
export const FIXTURES = 'week,date,time,arena,home,away,home_goals,away_goals';

/** Lines of text, or bytes. */
type File = string[] | Uint8Array<ArrayBuffer>;

const bytesOf = (file: File) => (Array.isArray(file) ? Buffer.from(file.join('\n')) : Buffer.from(file));
const sending = (file: File, query: object) => ({ query, body: bytesOf(file) });

export const test = base
  .extend('fingerprint', ({ db }) => fingerprinter(db))
  .extend('imports', ({ admin }) => {
    const preview = (kind: ImportKind, file: File, dateOrder?: DateOrder) =>
      admin.call(importRoutes[kind], sending(file, { preview: true, dateOrder }));
    return {
      preview,
      apply: (kind: ImportKind, file: File, dateOrder?: DateOrder) =>
        admin.call(importRoutes[kind], sending(file, { dateOrder })),
      send: (kind: ImportKind, file: File, query = {}) =>
        admin.send(importRoutes[kind], sending(file, query)),
      /** As the console does it. */
      guided: (kind: ImportKind, file: File, answers: ImportAnswers = {}, query = { preview: true }) =>
        admin.call(guidedImportRoutes.run, {
          query,
          body: { kind, file: bytesOf(file).toString('base64'), answers },
        }),
      /** Each as "row column cause". */
      problems: async (...call: Parameters<typeof preview>) =>
        (await preview(...call)).problems.map(({ row, column, cause }) =>
          [row, column, cause].filter(Boolean).join(' '),
        ),
    };
  });
