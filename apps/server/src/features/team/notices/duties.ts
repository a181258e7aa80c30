import type { Match } from '@floodlit/league/matches';
import { isLineupLate } from '@floodlit/league/notice-causes';
import type { NoticeKind } from '@floodlit/league/notices';
import { voidsSignatures } from '@floodlit/league/team';
import type { Writing } from '../../../platform/changes/changes';
import type { MatchChange } from '../../../records/matches/editing';
import type { LineupChange } from '../../../records/matches/lineups';
import { withdrawNotices } from '../../../records/notices/notifying';
import { readClubRecipients } from '../../../records/notices/recipients';
import { hasKeyAmong, readStandingNotices } from '../../../records/notices/standing';

/** The key of a notice that asks captains to pick or to sign. Both clubs' notices have the same one. */
export const dutyKey = (kind: NoticeKind, match: Match) => `${kind}:${match.id}`;

/** From one club's captains, or else from both. */
async function withdrawDuties(writing: Writing, kinds: NoticeKind[], match: Match, clubId?: string) {
  const keys = kinds.map((kind) => dutyKey(kind, match));
  if ((await readStandingNotices(writing.db, hasKeyAmong(keys))).length === 0) return;
  const memberIds = clubId ? (await readClubRecipients(writing.db, [clubId]))(clubId) : undefined;
  await withdrawNotices(
    writing,
    keys.map((key) => ({ key, memberIds })),
  );
}

export async function withdrawOverdueLineup({ match, before, after }: LineupChange, writing: Writing) {
  // A change to the bench alone can't make a lineup playable.
  const hasNewStarter = after.starters.some((id) => !before.starters.includes(id));
  if (hasNewStarter && isLineupLate(match, Date.now()))
    await withdrawDuties(writing, ['lineupOverdue'], match, after.clubId);
}

/** For a club that has just signed. */
export const withdrawRequestsToSign = (writing: Writing, match: Match, clubId: string) =>
  withdrawDuties(writing, ['signatureOverdue', 'signatureCleared'], match, clubId);

/** For an unsigned result that has been settled, disputed, corrected or reopened. */
export async function withdrawOutdatedRequestsToSign({ before, after }: MatchChange, writing: Writing) {
  if (before.status !== 'fulltime') return;
  // After a correction, `notifyOfClearedSignatures` replaces its own notice.
  if (voidsSignatures(before, after) && !after.calledOff)
    await withdrawDuties(writing, ['signatureOverdue'], after);
  else if (after.status !== 'fulltime' || after.calledOff)
    await withdrawDuties(writing, ['signatureOverdue', 'signatureCleared'], after);
}
