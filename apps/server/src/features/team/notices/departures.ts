import { randomUUID } from 'node:crypto';
import { departureNotice, isAhead, squadOf } from '@floodlit/league/notice-causes';
import { and, inArray } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';
import type { Writing } from '../../../platform/changes/changes';
import { isAmong } from '../../../platform/database/columns';
import { selectMatches } from '../../../records/matches/reading';
import { matches } from '../../../records/matches/tables';
import { readNaming } from '../../../records/notices/naming';
import { notify, withdrawNotices } from '../../../records/notices/notifying';
import { LEADS_CLUB, readClubRecipients } from '../../../records/notices/recipients';
import { readStandingNotices } from '../../../records/notices/standing';
import { noticeRecipients, notices } from '../../../records/notices/tables';
import type { WholeWrite } from '../../../records/writing';

/** Only a notice that says nothing else has this key, so the player's return can withdraw it. */
const keyOf = (memberId: string, clubId: string) => `left:${memberId}:${clubId}`;

/** Whoever has left a club can no longer reply, pick or sign for it. */
async function withdrawRequests(writing: Writing, memberIds: string[]) {
  const isRequest = inArray(notices.kind, [
    'replyWanted',
    'starterOut',
    'lineupOverdue',
    'signatureOverdue',
    'signatureCleared',
  ]);
  const asked = await readStandingNotices(
    writing.db,
    and(isAmong(noticeRecipients.memberId, memberIds), isRequest),
  );
  await withdrawNotices(
    writing,
    uniqBy(asked, ({ key }) => key).map(({ key }) => ({ key, memberIds })),
  );
}

/** Gives each club's captains one notice of all who have left it, and of the gaps that this leaves. */
export const notifyOfDepartures = (timeZone: string) => async (made: WholeWrite, writing: Writing) => {
  const { db } = writing;
  const moves = (made.members ?? [])
    .flat()
    .filter(({ before, after }) => before && squadOf(before) !== squadOf(after))
    // Their name afterwards, since an erasure is a departure too.
    .map(({ before, after }) => ({
      id: after.id,
      name: after.name,
      from: squadOf(before),
      to: squadOf(after),
    }));
  await withdrawNotices(
    writing,
    moves.flatMap(({ id, to }) => (to ? { key: keyOf(id, to) } : [])),
  );
  const departures = moves.flatMap(({ from, ...player }) => (from ? { ...player, from } : []));
  // A new season's squads are new, so nobody has left them.
  if (departures.length === 0 || made.seasonOpened) return;
  await withdrawRequests(
    writing,
    departures.map(({ id }) => id),
  );

  const leaversOf = groupBy(departures, ({ from }) => from);
  const starts = (made.placesLost ?? []).flat().filter(({ place }) => place === 'starter');
  const picked = await selectMatches(
    db,
    isAmong(
      matches.id,
      starts.map(({ matchId }) => matchId),
    ),
  );
  const captainsOf = await readClubRecipients(db, Object.keys(leaversOf), LEADS_CLUB);
  const naming = await readNaming(db, timeZone);
  const toCaptains = Object.entries(leaversOf).map(([clubId, leavers]) => {
    const gaps = picked.filter(
      (match) =>
        isAhead(match, Date.now()) &&
        starts.some((start) => start.matchId === match.id && start.clubId === clubId),
    );
    const [only] = leavers.length === 1 && gaps.length === 0 ? leavers : [];
    return {
      ...departureNotice(
        clubId,
        leavers.map(({ name }) => name),
        gaps,
        naming,
      ),
      key: only ? keyOf(only.id, clubId) : `departures:${randomUUID()}`,
      memberIds: captainsOf(clubId),
    };
  });
  await notify(writing, toCaptains);
};
