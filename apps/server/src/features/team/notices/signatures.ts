import type { Match } from '@floodlit/league/matches';
import { clearedSignatureNotice } from '@floodlit/league/notice-causes';
import type { Writing } from '../../../platform/changes/changes';
import type { MatchChange } from '../../../records/matches/editing';
import { readNaming } from '../../../records/notices/naming';
import { notify } from '../../../records/notices/notifying';
import { LEADS_CLUB, readClubRecipients } from '../../../records/notices/recipients';
import { hasKeyAmong, readStandingNotices } from '../../../records/notices/standing';
import { readSignoffs, withVoidSignatures } from '../signoffs';
import { dutyKey } from './duties';

const keyOf = (match: Match) => dutyKey('signatureCleared', match);

/** Runs before the signatures are deleted. */
export const notifyOfClearedSignatures =
  (timeZone: string) => async (changes: MatchChange[], writing: Writing) => {
    const voided = withVoidSignatures(changes).filter(({ calledOff }) => !calledOff);
    if (voided.length === 0) return;
    const { db } = writing;
    const signatures = await readSignoffs(
      db,
      voided.map(({ id }) => id),
    );
    // A second correction finds no signature, but outdates the score that the first one's notice gave.
    const told = await readStandingNotices(db, hasKeyAmong(voided.map(keyOf)));
    if (signatures.length + told.length === 0) return;
    const captainsOf = await readClubRecipients(
      db,
      voided.flatMap(({ homeId, awayId }) => [homeId, awayId]),
      LEADS_CLUB,
    );
    const naming = await readNaming(db, timeZone);
    const toCaptains = voided.map((match) => {
      const key = keyOf(match);
      const hasSigned = (id: string) =>
        signatures.some(({ matchId, clubId }) => matchId === match.id && clubId === id);
      const wasTold = (id: string) => told.some((notice) => notice.key === key && notice.memberId === id);
      return {
        ...clearedSignatureNotice(match, naming),
        key,
        change: { from: 'signed', to: String(match.rev) },
        memberIds: [match.homeId, match.awayId].flatMap((clubId) =>
          captainsOf(clubId).filter((id) => hasSigned(clubId) || wasTold(id)),
        ),
      };
    });
    await notify(writing, toCaptains);
  };
