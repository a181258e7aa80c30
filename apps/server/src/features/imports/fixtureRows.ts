import type { Club } from '@floodlit/league/clubs';
import { Award } from '@floodlit/league/desk';
import { Week, type Arena } from '@floodlit/league/matches';
import { instantAt } from '@floodlit/league/zoned';
import { choice, clubAmong, numeric, readCells } from './cells';
import { DateCell, TimeCell, withDays } from './dates';
import { Findings } from './findings';
import { fixtureKey } from './fixtureKey';
import type { Upload } from './importer';

const CELLS = {
  week: numeric(Week, /^(week|wk|gw|round)/i),
  date: DateCell,
  time: TimeCell,
  arena: choice<Arena>({ A: ['arena A'], B: ['arena B'] }),
  home_goals: numeric(Award.shape.homeGoals).optional(),
  away_goals: numeric(Award.shape.awayGoals).optional(),
};

type FixturesFile = Pick<Upload, 'rows' | 'dateOrder' | 'timeZone'> & { clubs: Club[] };

/** The matches that a file lists, each with its score if it gives one. Dates are slow to read, so it runs `inWorker`. */
export async function readFixtures({ rows, dateOrder, timeZone, clubs }: FixturesFile) {
  const findings = new Findings();
  const club = clubAmong(clubs);
  const entries = await readCells(rows, { ...CELLS, home: club, away: club }, findings);
  const onlyOnce = findings.onlyOnce(null);

  const dated = withDays(entries, { dateOrder, findings });
  const listed = dated.flatMap(({ row, week, day, time, arena, home, away, ...cells }) => {
    const { home_goals: homeGoals, away_goals: awayGoals } = cells;
    const sides = { homeId: home.id, awayId: away.id };
    const label = `Week ${week}: ${home.name} v ${away.name}`;
    const score = homeGoals !== undefined && awayGoals !== undefined ? { homeGoals, awayGoals } : undefined;
    const scheduledKickoff = instantAt(`${day}T${time}`, timeZone);

    onlyOnce(row, fixtureKey(week, sides), label);
    if (home === away) findings.problem(row, 'away', "A club can't play itself.");
    if (!score && homeGoals !== awayGoals) {
      findings.problem(
        row,
        homeGoals === undefined ? 'home_goals' : 'away_goals',
        "A result needs both clubs' goals.",
      );
    }
    if (scheduledKickoff) return { row, label, score, fixture: { ...sides, week, arena, scheduledKickoff } };
    findings.problem(row, 'time', `There is no ${time} on ${day} in ${timeZone}: the clocks go forward.`);
    return [];
  });
  return { listed, problems: findings.problems, ambiguousDate: findings.ambiguousDate };
}
