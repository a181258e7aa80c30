import type { Member } from '@floodlit/league/accounts';
import type { Seen } from '@floodlit/league/api';
import {
  accepted,
  arrivedLate,
  awarded,
  deskRoutes,
  patchOfEntry,
  undoAbandonment,
  withoutAward,
} from '@floodlit/league/desk';
import type { Context } from '../../context';
import { found, refuseIfChanged } from '../../platform/http/refusal';
import { readClub } from '../../records/clubs/reading';
import type { MatchPatch } from '../../records/matches/editing';
import {
  calledOff,
  deleteFixtures,
  moved,
  newFixture,
  restoreFixtures,
  saveFixtures,
} from '../../records/matches/fixtures';
import { lockById, type StoredSnapshot } from '../../records/matches/reading';
import { readOpenSeason } from '../../records/seasons/reading';
import { byTheRules } from './entries';
import { saveWithReplay } from './replays';

interface OnFixture {
  member: Member;
  params: { id: string };
  body?: { seen?: Seen; tappedAt?: string };
}

/** The routes that change the programme, of the current season or the draft. */
export function serveFixtures({ serve, writeInTurn }: Context) {
  const rearrange = (
    { member, params, body }: OnFixture,
    patchOf: (match: StoredSnapshot) => MatchPatch | null,
    save = saveWithReplay,
  ) =>
    writeInTurn(member, async (writing) => {
      const before = found(await lockById(writing.db, params.id), 'match');
      const season = await readOpenSeason(writing.db, before.seasonId);
      const patch = byTheRules(() => patchOf(before));
      if (!patch) return before;
      refuseIfChanged(before, { ...patch, seen: body?.seen });
      await save(writing, season, { before, patch, isLate: arrivedLate(body ?? {}, Date.now()) });
      return found(await lockById(writing.db, params.id), 'match');
    });

  serve(deskRoutes.add, ({ member, params: { id }, query, body }) =>
    writeInTurn(member, async (writing) => {
      const { db } = writing;
      const [known] = await lockById(db, id);
      const season = await readOpenSeason(db, known?.seasonId ?? query.season);
      if (known) return known;
      for (const clubId of [body.homeId, body.awayId]) await readClub(db, season.id, clubId);
      await saveFixtures(writing, season, { added: [newFixture(season, id, body)] });
      return found(await lockById(db, id), 'match');
    }),
  );

  serve(deskRoutes.delete, ({ member, params }) =>
    writeInTurn(member, async (writing) => {
      const [match] = await lockById(writing.db, params.id);
      if (match) await deleteFixtures(writing, await readOpenSeason(writing.db, match.seasonId), [match]);
      return { ok: true } as const;
    }),
  );

  serve(deskRoutes.move, (call) => rearrange(call, (match) => moved(match, call.body)));

  serve(deskRoutes.callOff, (call) =>
    rearrange(call, (match) => {
      const { kind } = call.body;
      if (kind !== 'abandoned') return calledOff(match, call.body);
      return patchOfEntry(match, { ...call.body, action: 'callOff', kind }, { now: Date.now() });
    }),
  );

  serve(deskRoutes.reinstate, (call) =>
    rearrange(call, (match) =>
      match.abandonedAt ? undoAbandonment(match) : match.calledOff && { calledOff: null },
    ),
  );

  serve(deskRoutes.award, (call) => rearrange(call, (match) => awarded(match, call.body, Date.now())));

  serve(deskRoutes.acceptScore, (call) =>
    rearrange(call, (match) => accepted(match, call.body.reason, Date.now())),
  );

  serve(deskRoutes.withdrawAward, (call) =>
    rearrange(
      call,
      (match) => (match.awardReason || match.accepted ? withoutAward(match) : null),
      (writing, season, edit) => restoreFixtures(writing, season, { edits: [edit] }),
    ),
  );
}
