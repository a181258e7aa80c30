import { clearedSignatureNotice } from '@floodlit/league/notice-causes';
import { voidsSignatures } from '@floodlit/league/team';
import { eq } from 'drizzle-orm';
import type { Writing } from '../../../platform/changes/changes';
import type { MatchChange } from '../../../records/matches/editing';
import { readNaming } from '../../../records/notices/naming';
import { notify } from '../../../records/notices/notifying';
import { LEADS_CLUB, readClubRecipients } from '../../../records/notices/recipients';
import { readStandingNotices } from '../../../records/notices/standing';
import { notices } from '../../../records/notices/tables';
import { readSignoffs } from '../signoffs';
import { dutyKey } from './duties';

/** Runs before the signatures are deleted. */
export const notifyOfClearedSignatures =
  (timeZone: string) =>
  async ({ before, after }: MatchChange, writing: Writing) => {
    if (!voidsSignatures(before, after) || after.calledOff) return;
    const { db } = writing;
    const key = dutyKey('signatureCleared', after);
    const signers = (await readSignoffs(db, [after.id])).map(({ clubId }) => clubId);
    // A second correction finds no signature, but outdates the score that the first one's notice gave.
    const toldIds = (await readStandingNotices(db, eq(notices.key, key))).map(({ memberId }) => memberId);
    if (signers.length + toldIds.length === 0) return;
    const clubIds = [after.homeId, after.awayId];
    const captainsOf = await readClubRecipients(db, clubIds, LEADS_CLUB);
    await notify(writing, [
      {
        ...clearedSignatureNotice(after, await readNaming(db, timeZone)),
        key,
        change: { from: 'signed', to: String(after.rev) },
        memberIds: clubIds.flatMap((clubId) =>
          captainsOf(clubId).filter((id) => signers.includes(clubId) || toldIds.includes(id)),
        ),
      },
    ]);
  };
