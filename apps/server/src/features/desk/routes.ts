import { permissionsOf, type Member } from '@floodlit/league/accounts';
import { arrivedLate, deskRoutes, type DeskEntry } from '@floodlit/league/desk';
import { scorerProblem } from '@floodlit/league/scorers';
import type { Context } from '../../context';
import { readTogether, type Database } from '../../platform/database/store';
import { forbidden, refuseIfChanged } from '../../platform/http/refusal';
import { editMatch, type MatchPatch } from '../../records/matches/editing';
import { readMatchSquads } from '../../records/matches/players';
import { NOT_IN_DRAFT, readMatch, readPitchRules, type StoredSnapshot } from '../../records/matches/reading';
import { applyEntry } from './entries';
import { serveFixtures } from './fixtures';
import { serveNights } from './nights';

interface OnMatch {
  member: Member;
  params: { id: string };
}

export function serveDesk(context: Context) {
  const { serve, db, writeAs } = context;
  serveFixtures(context);
  serveNights(context);

  const edit = (
    { member, params }: OnMatch,
    patchOf: (match: StoredSnapshot, db: Database) => Promise<MatchPatch | null> | MatchPatch | null,
    isLate = false,
  ) =>
    writeAs(member, (writing) =>
      editMatch(
        writing,
        params.id,
        (match) => {
          const problem = scorerProblem(member, match, Date.now());
          if (problem) throw forbidden(problem);
          return patchOf(match, writing.db);
        },
        { isLate },
      ),
    );

  const enter = (call: OnMatch, entry: DeskEntry) =>
    edit(call, (match, db) => applyEntry(db, match, entry), arrivedLate(entry, Date.now()));

  serve(deskRoutes.squads, ({ member, params: { id } }) => {
    const isVisible = permissionsOf(member).runLeague ? undefined : NOT_IN_DRAFT;
    return readTogether(db, async (moment) => ({
      players: await readMatchSquads(moment, await readMatch(moment, id, isVisible)),
      rules: await readPitchRules(moment, id),
    }));
  });

  serve(deskRoutes.setStatus, (call) => enter(call, { action: 'setStatus', ...call.body }));
  serve(deskRoutes.correctWhistle, (call) =>
    enter(call, { action: 'correctWhistle', ...call.params, ...call.body }),
  );
  serve(deskRoutes.undoWhistle, (call) => enter(call, { action: 'undoWhistle', ...call.params }));
  serve(deskRoutes.stopPlay, (call) => enter(call, { action: 'stopPlay', ...call.params, ...call.body }));
  serve(deskRoutes.resumePlay, (call) => enter(call, { action: 'resumePlay', ...call.params, ...call.body }));
  serve(deskRoutes.deleteStoppage, (call) => enter(call, { action: 'deleteStoppage', ...call.params }));
  serve(deskRoutes.recordEvent, (call) =>
    enter(call, { action: 'recordEvent', ...call.params, ...call.body }),
  );
  serve(deskRoutes.correctEvent, (call) =>
    enter(call, { action: 'correctEvent', ...call.params, ...call.body }),
  );
  serve(deskRoutes.deleteEvent, (call) =>
    enter(call, { action: 'deleteEvent', ...call.params, ...call.query }),
  );

  serve(deskRoutes.setStream, (call) =>
    edit(call, (match) => {
      refuseIfChanged(match, call.body);
      return { streamUrl: call.body.streamUrl };
    }),
  );
}
