import { exportRoutes } from '@floodlit/league/exports';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { readSeason } from '../../records/seasons/reading';
import { clubsFile, fixturesFile, guestsFile, membersFile, statsFile, tableFile } from './files';

const SEASON_FILES = [
  ['members', membersFile],
  ['clubs', clubsFile],
  ['fixtures', fixturesFile],
  ['table', tableFile],
  ['stats', statsFile],
] as const;

function asDownload(reply: FastifyReply, name: string, file: Uint8Array<ArrayBuffer>) {
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${name}.csv"`);
  return file;
}

export function serveExports(context: Context) {
  const { serve, db } = context;
  for (const [name, write] of SEASON_FILES) {
    serve(exportRoutes[name], async ({ query, reply }) =>
      asDownload(reply, name, await write(context, await readSeason(db, query.season))),
    );
  }
  serve(exportRoutes.guests, async ({ params, reply }) =>
    asDownload(reply, 'guests', await guestsFile(db, params.id)),
  );
}
