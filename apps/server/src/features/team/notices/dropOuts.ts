import { starterNotice, usefulUntil } from '@floodlit/league/notice-causes';
import { and, eq } from 'drizzle-orm';
import { intersection, without } from 'es-toolkit';
import type { Writing } from '../../../platform/changes/changes';
import type { Database } from '../../../platform/database/store';
import { matchPlayers } from '../../../records/matches/tables';
import { readNaming } from '../../../records/notices/naming';
import { notify, withdrawNotices } from '../../../records/notices/notifying';
import { LEADS_CLUB, readClubRecipients } from '../../../records/notices/recipients';
import { readStandingNotices } from '../../../records/notices/standing';
import { notices } from '../../../records/notices/tables';
import type { ReplyChange } from '../replies/saving';

const keyOf = ({ match, member }: ReplyChange) => `droppedOut:${member.id}:${match.id}`;

/** Captains are told when a starter replies Out. Those who were told also hear when that reply changes. */
async function readCaptainsToTell(db: Database, reply: ReplyChange) {
  const { match, clubId, member, before, after } = reply;
  const readCaptains = async () =>
    without((await readClubRecipients(db, [clubId], LEADS_CLUB))(clubId), member.id);
  if (after === 'out') {
    const { matchId, memberId, place } = matchPlayers;
    const starts = and(eq(matchId, match.id), eq(memberId, member.id), eq(place, 'starter'));
    return (await db.$count(matchPlayers, starts)) ? readCaptains() : [];
  }
  if (before !== 'out') return [];
  const toldIds = (await readStandingNotices(db, eq(notices.key, keyOf(reply)))).map(
    ({ memberId }) => memberId,
  );
  return toldIds.length > 0 ? intersection(await readCaptains(), toldIds) : [];
}

export const notifyOfDropOut = (timeZone: string) => async (reply: ReplyChange, writing: Writing) => {
  const memberIds = await readCaptainsToTell(writing.db, reply);
  const { match, member, after } = reply;
  if (memberIds.length === 0) {
    // A player who no longer starts may have been said to be able to play.
    if (after === 'out') await withdrawNotices(writing, [{ key: keyOf(reply) }]);
    return;
  }
  await notify(writing, [
    {
      ...starterNotice(member.name, after, match, await readNaming(writing.db, timeZone)),
      ...{ memberIds, key: keyOf(reply), emailUntil: usefulUntil(match) },
      change: after === 'out' ? { from: 'in', to: 'out' } : { from: 'out', to: 'in' },
    },
  ]);
};
