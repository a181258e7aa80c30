import { importRoutes, MAX_IMPORT_BYTES, type ImportKind } from '@floodlit/league/imports';
import type { Context } from '../../context';
import { writeInTurn } from '../office/turns';
import { importClubs } from './clubs';
import { faultyFile, Findings } from './findings';
import { importFixtures, rememberFormerWeek } from './fixtures';
import type { Importer } from './importer';
import { importMembers } from './members';
import { readSheet } from './sheet';

export function serveImports({ app, serve, changes, settings, onMatchChange }: Context) {
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  const serveImport = (kind: ImportKind, importer: Importer) =>
    serve(
      importRoutes[kind],
      async ({ body, query: { preview = false, dateOrder } }) => {
        const findings = new Findings();
        const rows = await readSheet(kind, body, findings);
        return writeInTurn(changes, async (writing) => {
          const save = await importer({ rows, findings, dateOrder, timeZone: settings.TIME_ZONE }, writing);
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
  onMatchChange(rememberFormerWeek);
}
