import type { Member } from '@floodlit/league/accounts';
import type { Seen } from '@floodlit/league/api';
import { awarded, deskRoutes } from '@floodlit/league/desk';
import { isSameScore } from '@floodlit/league/matches';
import type { Context } from '../../context';
import { readTogether, type Database } from '../../platform/database/store';
import { refuseIfChanged } from '../../platform/http/refusal';
import { editMatch, type MatchPatch } from '../../records/matches/editing';
import { readMatchSquads } from '../../records/matches/players';
import { readMatch, readPitchRules, type StoredSnapshot } from '../../records/matches/reading';
import { correctEvent, deleteEvent, recordEvent } from './events';
import { serveFixtures } from './fixtures';
import { changeStatus, correctWhistle, undoWhistle } from './whistles';

interface OnMatch {
  member: Member;
  params: { id: string };
}

export function serveDesk(context: Context) {
  const { serve, db, writeAs } = context;
  serveFixtures(context);

  const edit = (
    { member, params }: OnMatch,
    patchOf: (match: StoredSnapshot, db: Database) => Promise<MatchPatch | null> | MatchPatch | null,
  ) => writeAs(member, (writing) => editMatch(writing, params.id, (match) => patchOf(match, writing.db)));

  const saveForm = (
    call: OnMatch & { body: { seen?: Seen } },
    patchOf: (match: StoredSnapshot) => MatchPatch | null,
  ) =>
    edit(call, (match) => {
      const patch = patchOf(match);
      if (patch) refuseIfChanged(match, { ...patch, seen: call.body.seen });
      return patch;
    });

  serve(deskRoutes.squads, ({ params: { id } }) =>
    readTogether(db, async (moment) => ({
      players: await readMatchSquads(moment, await readMatch(moment, id)),
      rules: await readPitchRules(moment, id),
    })),
  );

  serve(deskRoutes.setStatus, (call) => edit(call, (match) => changeStatus(match, call.body)));

  serve(deskRoutes.correctWhistle, (call) =>
    saveForm(call, (match) => correctWhistle(match, call.params.whistle, call.body.at)),
  );

  serve(deskRoutes.undoWhistle, (call) => edit(call, (match) => undoWhistle(match, call.params.whistle)));

  serve(deskRoutes.setStream, (call) => saveForm(call, () => ({ streamUrl: call.body.streamUrl })));

  serve(deskRoutes.award, (call) =>
    saveForm(call, (match) => {
      const isRetry = match.awardReason === call.body.reason && isSameScore(match, call.body);
      return isRetry ? null : awarded(match, call.body, Date.now());
    }),
  );

  serve(deskRoutes.recordEvent, (call) =>
    edit(call, (match, db) => recordEvent(db, match, call.params.eventId, call.body)),
  );

  serve(deskRoutes.correctEvent, (call) =>
    edit(call, (match, db) => correctEvent(db, match, call.params.eventId, call.body)),
  );

  serve(deskRoutes.deleteEvent, (call) =>
    edit(call, (match, db) => deleteEvent(db, match, call.params.eventId)),
  );
}
