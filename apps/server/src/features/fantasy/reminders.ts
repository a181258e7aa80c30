import { openWeek, type FantasyWeek } from '@floodlit/league/fantasy';
import { fantasyDeadlineNotice } from '@floodlit/league/notice-causes';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, like, notExists } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { notify, withdrawNotices } from '../../records/notices/notifying';
import { readStandingNotices } from '../../records/notices/standing';
import { notices } from '../../records/notices/tables';
import { readSeason } from '../../records/seasons/reading';
import { lockDeadlines, readWeeks } from './deadlines';
import { fantasySquads, fantasyTeams } from './tables';

const keyOf = (seasonId: string, week: number | '%') => `fantasyDeadline:${seasonId}:${week}`;
const timeOf = ({ deadline }: FantasyWeek) => new Date(deadline).toISOString();

/** Leaves out a team that was changed for a later week while this one was wrongly locked. */
async function readManagerIds(db: Database, seasonId: string, week: number) {
  const laterSquads = db
    .select()
    .from(fantasySquads)
    .where(and(eq(fantasySquads.teamId, fantasyTeams.id), gt(fantasySquads.week, week)));
  const teams = await db
    .select({ ownerId: fantasyTeams.ownerId })
    .from(fantasyTeams)
    .where(and(eq(fantasyTeams.seasonId, seasonId), notExists(laterSquads)));
  return teams.map(({ ownerId }) => ownerId);
}

async function remind(writing: Writing, seasonId: string, open: FantasyWeek, timeZone: string) {
  const at = timeOf(open);
  await notify(writing, [
    {
      ...fantasyDeadlineNotice(open.week, at, timeZone),
      memberIds: await readManagerIds(writing.db, seasonId, open.week),
      key: keyOf(seasonId, open.week),
      change: { from: '', to: at },
      emailUntil: at,
    },
  ]);
}

/** A reminder of a week that has kicked off is left alone, even if the whistle came early. */
async function withdrawUntrue(writing: Writing, seasonId: string, weeks: FantasyWeek[]) {
  const byKey = new Map(weeks.map((week) => [keyOf(seasonId, week.week), week]));
  const standing = await readStandingNotices(
    writing.db,
    and(like(notices.key, keyOf(seasonId, '%')), gt(notices.emailUntil, new Date().toISOString())),
  );
  const untrue = standing.filter(({ key, changedTo }) => {
    const week = byKey.get(key);
    return !week || (!week.isFinal && changedTo !== timeOf(week));
  });
  const memberIds = untrue.map(({ memberId }) => memberId);
  await withdrawNotices(
    writing,
    uniqBy(untrue, ({ key }) => key).map(({ key }) => ({ key, memberIds })),
  );
}

/** Reminds managers of a deadline that is within a day, and takes back reminders of one that has moved further off. */
export const remindOfDeadline =
  (timeZone: string) =>
  async ({ seasonId }: { seasonId: string }, writing: Writing) => {
    const weeks = await readWeeks(writing.db, seasonId);
    const open = openWeek(weeks, Date.now());
    if (open && open.deadline - Date.now() <= millisecondsInDay)
      await remind(writing, seasonId, open, timeZone);
    await withdrawUntrue(writing, seasonId, weeks);
  };

export function remindManagersHourly({ write, workers, settings }: Context) {
  workers.hourly('remind fantasy managers', () =>
    write(async (writing) => {
      await lockDeadlines(writing.db);
      await remindOfDeadline(settings.TIME_ZONE)({ seasonId: (await readSeason(writing.db)).id }, writing);
    }),
  );
}
