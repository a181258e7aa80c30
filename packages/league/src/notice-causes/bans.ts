import { compact, sumBy, union } from 'es-toolkit';
import { matchesLeftLabel, type Ban } from '../bans';
import { nounFor } from '../plurals';
import type { NoticeWords } from './wording';

// The admin's reason is never given: only the console shows it.
const CAUSES: Record<Ban['cause'], string> = {
  sending_off: 'This follows your sending-off.',
  yellows: 'This follows your yellow cards.',
  admin: 'The league admin decided this.',
};

function wordsFor(ban: Ban | undefined, isNew: boolean, leftInAll: number) {
  const inAll = `You have ${matchesLeftLabel(leftInAll)}.`;
  if (!ban?.matchesLeft)
    return {
      title: 'Your ban is lifted',
      body: leftInAll ? `Another ban stands. ${inAll}` : 'You can play again.',
    };
  const length = `${ban.matchCount} ${nounFor(ban.matchCount, 'match', 'matches')}`;
  if (!isNew) return { title: `Your ban is now ${length}`, body: inAll };
  const body = compact([CAUSES[ban.cause], leftInAll !== ban.matchCount && inAll]).join(' ');
  return { title: `You're banned for ${length}`, body };
}

/**
 * Brings a player up to date. `told` has the length that each ban's last notice gave, which is 0 once lifted.
 * `unheardIds` are the bans whose first notice has yet to reach the player.
 */
export function banNotices(memberId: string, bans: Ban[], told: Map<string, number>, unheardIds: string[]) {
  const leftInAll = sumBy(bans, ({ matchesLeft }) => matchesLeft);
  const banOf = new Map(bans.map((ban) => [ban.id, ban]));
  return union([...told.keys()], [...banOf.keys()]).flatMap((banId) => {
    const ban = banOf.get(banId);
    const from = told.get(banId) ?? 0;
    const to = ban && !ban.isLifted ? ban.matchCount : 0;
    if (from === to || (!from && !ban?.matchesLeft)) return [];
    const words: NoticeWords = {
      kind: 'banned',
      ...wordsFor(ban, !from || unheardIds.includes(banId), leftInAll),
      link: `/player/${memberId}`,
    };
    return [{ banId, from, to, words }];
  });
}
