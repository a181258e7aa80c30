import type { Club } from '@floodlit/league/clubs';
import { Award } from '@floodlit/league/desk';
import { arenaNamer, type Arenas } from '@floodlit/league/identity';
import { Week, type Arena } from '@floodlit/league/matches';
import { instantAt } from '@floodlit/league/zoned';
import { choice, clubAmong, numeric, readCells } from './cells';
import { DateCell, withDays } from './dates';
import { Findings } from './findings';
import type { Upload } from './importer';
import { TimeCell, withClocks } from './times';

const CELLS = {
  week: numeric(Week, /^((game|match) ?(week|day)|week|wk|gw|round)/i),
  date: DateCell,
  time: TimeCell,
  home_goals: numeric(Award.shape.homeGoals).optional(),
  away_goals: numeric(Award.shape.awayGoals).optional(),
};

type FixturesFile = Pick<Upload, 'rows' | 'timeZone'> &
  Pick<Findings, 'choices'> & { clubs: Club[]; arenas: Arenas };

/** The matches that a file lists, each with its score if it gives one. Dates are slow to read, so it runs `inWorker`. */
export async function readFixtures({ rows, choices, timeZone, clubs, arenas }: FixturesFile) {
  const findings = new Findings(choices);
  const club = clubAmong(clubs);
  const arenaName = arenaNamer({ arenas });
  const namesOf = (arena: Arena): [string, ...string[]] => [
    arenaName(arena),
    `arena ${arena}`,
    `pitch ${arena}`,
  ];
  const arenaCell = choice<Arena>('arena', { A: namesOf('A'), B: namesOf('B') });
  const entries = await readCells(rows, { ...CELLS, arena: arenaCell, home: club, away: club }, findings);

  const dated = withClocks(withDays(entries, findings), findings);
  const listed = dated.flatMap(({ row, week, day, clock, arena, home, away, yearProblem, ...cells }) => {
    const { home_goals: homeGoals, away_goals: awayGoals } = cells;
    const sides = { homeId: home.id, awayId: away.id };
    const label = `Week ${week}: ${home.name} v ${away.name}`;
    const score = homeGoals !== undefined && awayGoals !== undefined ? { homeGoals, awayGoals } : undefined;
    const scheduledKickoff = instantAt(`${day}T${clock}`, timeZone);

    if (home === away) findings.problem(row, 'away', "A club can't play itself.");
    if (!score && homeGoals !== awayGoals) {
      findings.problem(
        row,
        homeGoals === undefined ? 'home_goals' : 'away_goals',
        "A result needs both clubs' goals.",
      );
    }
    if (scheduledKickoff)
      return { row, label, score, yearProblem, fixture: { ...sides, week, arena, scheduledKickoff } };
    findings.problem(row, 'time', `There is no ${clock} on ${day} in ${timeZone}: the clocks go forward.`);
    return [];
  });
  return { listed, found: findings.found };
}

export type ListedFixture = Awaited<ReturnType<typeof readFixtures>>['listed'][number];
