import type { Match } from '@floodlit/league/matches';
import { isLineupLate, isSignatureLate } from '@floodlit/league/notice-causes';
import type { NoticeKind } from '@floodlit/league/notices';
import type { Writing } from '../../../platform/changes/changes';
import type { LineupChange } from '../../../records/matches/lineups';
import { withdrawNotices } from '../../../records/notices/notifying';
import { readClubRecipients } from '../../../records/notices/recipients';

/** Both clubs' notices have the same key. */
export const overdueKey = (kind: NoticeKind, match: Match) => `${kind}:${match.id}`;

async function withdrawFromClub(writing: Writing, key: string, clubId: string) {
  const playersOf = await readClubRecipients(writing.db, [clubId]);
  await withdrawNotices(writing, [{ key, memberIds: playersOf(clubId) }]);
}

export async function withdrawOverdueLineup({ match, before, after }: LineupChange, writing: Writing) {
  // A change to the bench alone can't make a lineup playable.
  const hasNewStarter = after.starters.some((id) => !before.starters.includes(id));
  if (hasNewStarter && isLineupLate(match, Date.now()))
    await withdrawFromClub(writing, overdueKey('lineupOverdue', match), after.clubId);
}

export async function withdrawOverdueSignature(writing: Writing, match: Match, clubId: string) {
  if (isSignatureLate(match, Date.now()))
    await withdrawFromClub(writing, overdueKey('signatureOverdue', match), clubId);
}
