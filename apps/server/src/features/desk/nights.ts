import type { Member } from '@floodlit/league/accounts';
import { Instant } from '@floodlit/league/api';
import { timeLabel } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import type { Match } from '@floodlit/league/matches';
import { instantAt } from '@floodlit/league/zoned';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import { found, invalid, notFound } from '../../platform/http/refusal';
import type { MatchPatch } from '../../records/matches/editing';
import { calledOff, moved, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, selectMatches } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readOpenSeason } from '../../records/seasons/reading';

/** The routes that postpone or move a whole night's matches in one write. */
export function serveNights({ serve, writeInTurn, settings: { TIME_ZONE: timeZone } }: Context) {
  const rearrangeAll = (admin: Member, matchIds: string[], patchOf: (match: Match) => MatchPatch) =>
    writeInTurn(admin, async (writing) => {
      const isChosen = isAmong(matches.id, matchIds);
      const night = await lockMatches(writing.db, isChosen);
      if (night.length < new Set(matchIds).size) throw notFound('match');
      const season = await readOpenSeason(writing.db, found(night, 'match').seasonId);
      if (night.some(({ seasonId }) => seasonId !== season.id))
        throw invalid('Choose matches of one season.');
      await saveFixtures(writing, season, {
        edits: night.map((before) => ({ before, patch: patchOf(before) })),
      });
      return { matches: await selectMatches(writing.db, isChosen) };
    });

  serve(deskRoutes.postponeNight, ({ member, body: { matchIds, reason } }) =>
    rearrangeAll(member, matchIds, (match) => calledOff(match, { kind: 'postponed', reason })),
  );

  serve(deskRoutes.moveNight, ({ member, body: { matchIds, date } }) =>
    rearrangeAll(member, matchIds, (match) => {
      const time = timeLabel(match.scheduledKickoff, timeZone);
      const { data: scheduledKickoff } = Instant.safeParse(instantAt(`${date}T${time}`, timeZone));
      if (!scheduledKickoff) throw invalid(`The league's clocks never show ${time} on that day.`);
      return moved(match, { scheduledKickoff });
    }),
  );
}
