import {
  isLineupChased,
  isSignatureChased,
  overdueLineupNotice,
  overdueSignatureNotice,
  type Naming,
} from '@floodlit/league/notice-causes';
import { preparationOf, signoffOf } from '@floodlit/league/team';
import { and, inArray } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Writing } from '../../../platform/changes/changes';
import type { Database } from '../../../platform/database/store';
import { lockById, selectMatches, THIS_SEASON, type StoredMatch } from '../../../records/matches/reading';
import { matches } from '../../../records/matches/tables';
import { readNaming } from '../../../records/notices/naming';
import { notify } from '../../../records/notices/notifying';
import { LEADS_CLUB, readClubRecipients } from '../../../records/notices/recipients';
import { readDugout } from '../dugout';
import { dutyKey } from './duties';

const isChased = (match: StoredMatch) =>
  isLineupChased(match, Date.now()) || isSignatureChased(match, Date.now());

async function readOverdue(db: Database, match: StoredMatch, clubId: string, naming: Naming) {
  const dugout = await readDugout(db, match, clubId);
  if (match.status !== 'scheduled')
    return signoffOf(dugout.signoffs, clubId) ? null : overdueSignatureNotice(match, naming);
  const { lineup } = preparationOf(match, dugout);
  return lineup === 'submitted'
    ? null
    : { ...overdueLineupNotice(match, lineup, naming), emailUntil: match.scheduledKickoff };
}

async function chaseMatch(writing: Writing, id: string, timeZone: string) {
  const { db } = writing;
  // Locked and read again, so that a lineup or a postponement that is being saved counts.
  const [match] = (await lockById(db, id)).filter(isChased);
  if (!match) return;
  const clubIds = [match.homeId, match.awayId];
  const captainsOf = await readClubRecipients(db, clubIds, LEADS_CLUB);
  const naming = await readNaming(db, timeZone);
  for (const clubId of clubIds) {
    const notice = await readOverdue(db, match, clubId, naming);
    if (notice)
      await notify(writing, [{ ...notice, key: dutyKey(notice.kind, match), memberIds: captainsOf(clubId) }]);
  }
}

export function chaseCaptainsHourly({ db, write, workers, settings }: Context) {
  workers.hourly('chase captains', async () => {
    const open = await selectMatches(
      db,
      and(THIS_SEASON, inArray(matches.status, ['scheduled', 'fulltime'])),
    );
    for (const { id } of open.filter(isChased))
      await write((writing) => chaseMatch(writing, id, settings.TIME_ZONE));
  });
}
