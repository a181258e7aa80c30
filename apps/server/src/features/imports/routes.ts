import { importRoutes, MAX_IMPORT_BYTES, type ImportKind } from '@floodlit/league/imports';
import type { Context } from '../../context';
import { allowingIdle } from '../../platform/database/idling';
import { readOpenSeason } from '../../records/seasons/reading';
import { inWorker } from '../../worker/inWorker';
import { importClubs } from './clubs';
import { faultyFile, Findings } from './findings';
import { importFixtures } from './fixtures';
import type { Importer } from './importer';
import { importMembers } from './members';

export function serveImports({ app, serve, writeInTurn, settings }: Context) {
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  const serveImport = (kind: ImportKind, importer: Importer) =>
    serve(
      importRoutes[kind],
      async ({ member, body, query: { preview = false, dateOrder, season: seasonId } }) => {
        const { rows, problems, ignoredColumns } = await inWorker('readSheet', { kind, bytes: body });
        const findings = new Findings(problems, ignoredColumns);
        return writeInTurn(member, async (writing) => {
          const season = await readOpenSeason(writing.db, seasonId);
          const upload = { season, rows, findings, dateOrder, timeZone: settings.TIME_ZONE };
          const save = await allowingIdle(writing.db, () => importer(upload, writing));
          const report = findings.report(!preview);
          if (preview) return report;
          if (report.problemCount > 0) throw faultyFile(report);
          if (report.counts.added + report.counts.changed > 0) await save();
          return report;
        });
      },
      { bodyLimit: MAX_IMPORT_BYTES },
    );

  serveImport('clubs', importClubs);
  serveImport('members', importMembers);
  serveImport('fixtures', importFixtures);
}
