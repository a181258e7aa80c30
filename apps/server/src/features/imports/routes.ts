import {
  guidedImportRoutes,
  importRoutes,
  MAX_GUIDED_IMPORT_BYTES,
  MAX_IMPORT_BYTES,
  type ImportKind,
} from '@floodlit/league/imports';
import type { Context } from '../../context';
import { allowingIdle } from '../../platform/database/idling';
import { readOpenSeason } from '../../records/seasons/reading';
import { inWorker } from '../../worker/inWorker';
import { importClubs } from './clubs';
import { faultyFile, Findings } from './findings';
import { importFixtures } from './fixtures';
import { importMembers } from './members';
import type { SentFile } from './sheet';

const IMPORTERS = { clubs: importClubs, members: importMembers, fixtures: importFixtures };
const FILE_TYPES = ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'];

export function serveImports({ app, serve, writeInTurn, settings }: Context) {
  app.addContentTypeParser(FILE_TYPES, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  async function importFile(
    admin: { id: string },
    file: SentFile,
    { preview, season: seasonId }: { preview?: boolean; season?: string },
  ) {
    const sheet = await inWorker('readSheet', file);
    return writeInTurn(admin, async (writing) => {
      const findings = new Findings(file.answers.choices);
      findings.add(sheet.found);
      const season = await readOpenSeason(writing.db, seasonId);
      const upload = { season, rows: sheet.rows, findings, timeZone: settings.TIME_ZONE };
      const save = await allowingIdle(writing.db, () => IMPORTERS[file.kind](upload, writing));
      const report = findings.report(sheet, !preview);
      if (preview) return report;
      if (report.problemCount > 0) throw faultyFile(report);
      if (report.counts.added + report.counts.changed > 0) await save();
      return report;
    });
  }

  for (const kind of Object.keys(IMPORTERS) as ImportKind[]) {
    serve(
      importRoutes[kind],
      ({ member, body, query: { preview, season, ...choices } }) =>
        importFile(
          member,
          { kind, bytes: body, answers: { choices }, isScripted: true },
          { preview, season },
        ),
      { bodyLimit: MAX_IMPORT_BYTES },
    );
  }

  serve(
    guidedImportRoutes.run,
    ({ member, body: { kind, file, answers }, query }) =>
      importFile(member, { kind, bytes: Buffer.from(file, 'base64'), answers, isScripted: false }, query),
    { bodyLimit: MAX_GUIDED_IMPORT_BYTES },
  );
}
