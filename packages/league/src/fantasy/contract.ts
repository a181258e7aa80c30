import { z } from 'zod';
import { defineRoutes, Id, IdParams, InSeason, wholeNumber } from '../api';
import { Week } from '../matches';
import { FantasyChip } from './chips';
import { TeamNaming } from './names';
import {
  Deadline,
  FantasyPlayer,
  FantasyTeam,
  ManagerRow,
  Outlook,
  PlayerMatch,
  ScoredPlayer,
  TeamSummary,
  Transfer,
  WeekReview,
  WeekScore,
} from './records';

export const STANDINGS_PAGE = 50;

// Above any squad's size, so that a wrong count gets the rules' own advice.
const MAX_LISTED = 100;
const TOO_MANY = `Send at most ${MAX_LISTED} players.`;

export const FirstPick = TeamNaming.partial().extend({
  players: z.array(Id).max(MAX_LISTED, TOO_MANY),
  captainId: Id,
  viceCaptainId: Id.nullish(),
  week: Week.optional(),
});
export type FirstPick = z.infer<typeof FirstPick>;

/** `week` and `version` are those of the team as its manager saw it. */
export const TeamChange = TeamNaming.partial().extend({
  week: Week,
  version: z.int(),
  transfers: z
    .array(z.object({ outId: Id, inId: Id }))
    .max(MAX_LISTED, TOO_MANY)
    .optional(),
  captainId: Id.optional(),
  /** Null leaves the team without one. */
  viceCaptainId: Id.nullish(),
  chip: FantasyChip.optional(),
});
export type TeamChange = z.infer<typeof TeamChange>;

const PRICES = ['fantasy', 'table', 'members', 'rules'] as const;
const POINTS = [...PRICES, 'fixtures', 'lineups'] as const;
const STANDINGS = [...POINTS, 'managers'] as const;
const SUMMARY = [...POINTS, 'bans'] as const;

const WeekInPath = z.coerce.number<number>().pipe(Week);

export const fantasyRoutes = defineRoutes({
  market: {
    method: 'GET',
    path: '/fantasy/players',
    summary: 'The players for sale, with price, form, points and selected %, and those who have left',
    access: 'member',
    query: InSeason,
    answer: z.object({
      players: z.array(FantasyPlayer),
      leavers: z.array(FantasyPlayer).default([]),
      /** Those whom a team has picked and whose club was then deleted, which leaves only a name. */
      clubless: z.array(FantasyPlayer.pick({ memberId: true, name: true })).default([]),
    }),
    follows: PRICES,
  },
  player: {
    method: 'GET',
    path: '/fantasy/players/:id',
    summary: "A player's points, match by match, and fixtures from the open week on",
    access: 'member',
    params: IdParams,
    query: InSeason,
    answer: FantasyPlayer.extend({
      startingPrice: z.number(),
      /** With those that are still provisional. */
      points: z.int(),
      played: z.array(PlayerMatch),
      fixtures: z.array(PlayerMatch),
    }),
    follows: POINTS,
    followsPlay: 'all',
  },
  outlook: {
    method: 'GET',
    path: '/fantasy/outlook',
    summary: "Each club's opponents in a week, by default the open one, and who is banned from it",
    access: 'member',
    query: InSeason.extend({ week: WeekInPath.optional() }),
    answer: Outlook,
    follows: ['fixtures', 'table', 'clubs', 'rules', 'bans', 'members'],
  },
  summary: {
    method: 'GET',
    path: '/fantasy/summary',
    summary: "The caller's latest points and rank, next deadline, and players in doubt",
    access: 'member',
    answer: z.object({
      team: TeamSummary.nullable(),
      deadline: Deadline.nullable(),
      /** Those that have yet to lock. */
      weeksLeft: z.int(),
    }),
    follows: SUMMARY,
    followsPlay: 'events',
    // Every phone holds it, so only a signed result and its manager's own changes are fetched promptly.
    unhurried: SUMMARY.filter((topic) => topic !== 'fantasy' && topic !== 'table'),
  },
  mine: {
    method: 'GET',
    path: '/fantasy/team',
    summary: "The caller's team, if any, and its next deadline, unless the last has passed",
    access: 'member',
    query: InSeason,
    answer: z.object({ team: FantasyTeam.nullable(), deadline: Deadline.nullable() }),
    follows: [...PRICES, 'fixtures'],
  },
  enter: {
    method: 'PUT',
    path: '/fantasy/team',
    summary: "Makes the caller's first pick of the season",
    access: 'member',
    body: FirstPick,
    answer: FantasyTeam,
  },
  change: {
    method: 'PATCH',
    path: '/fantasy/team',
    summary: 'Makes transfers, plays a chip, or changes the captain or name: all of it or none, and once',
    access: 'member',
    body: TeamChange,
    answer: FantasyTeam,
  },
  transfers: {
    method: 'GET',
    path: '/fantasy/transfers',
    summary: "The caller's transfers, newest first",
    access: 'member',
    query: InSeason,
    answer: z.object({ transfers: z.array(Transfer) }),
    follows: ['fantasy', 'fixtures', 'rules'],
  },
  standings: {
    method: 'GET',
    path: '/fantasy/standings',
    summary: `All managers or one club's, by total points or one week's, ${STANDINGS_PAGE} to a page`,
    access: 'member',
    query: InSeason.extend({
      page: z.coerce
        .number<number>()
        .pipe(wholeNumber('The page', 1, 10_000))
        .default(1),
      /** Ranks those who played in this locked week by `weekPoints`, which are then that week's. */
      week: WeekInPath.optional(),
      club: Id.optional(),
    }),
    answer: z.object({
      /** The week last locked. */
      week: Week.nullable(),
      managers: z.int(),
      rows: z.array(ManagerRow),
      own: ManagerRow.extend({ page: z.int() }).nullable(),
      /** All that have locked, earliest first. */
      weeks: z.array(Week).default([]),
      /** The caller's club in this season. */
      ownClubId: Id.nullable().default(null),
    }),
    follows: STANDINGS,
    followsPlay: 'events',
  },
  review: {
    method: 'GET',
    path: '/fantasy/weeks/:week',
    summary: "A locked week's average, winners and best players",
    access: 'member',
    params: z.object({ week: WeekInPath }),
    query: InSeason,
    answer: WeekReview,
    follows: STANDINGS,
    followsPlay: 'events',
  },
  season: {
    method: 'GET',
    path: '/fantasy/teams/:id',
    summary: "Any season's team: its points and rank after each locked week",
    access: 'member',
    params: IdParams,
    answer: ManagerRow.extend({
      managers: z.int(),
      weeks: z.array(
        WeekScore.extend({
          /** Overall, after this week. */
          rank: z.int().nullable().default(null),
          /** Of all who played in it. */
          average: z.int().nullable().default(null),
        }),
      ),
      seasonId: Id.nullable().default(null),
    }),
    follows: STANDINGS,
    followsPlay: 'events',
  },
  week: {
    method: 'GET',
    path: '/fantasy/teams/:id/weeks/:week',
    summary: "Any team's squad in a locked week, with each player's points",
    access: 'member',
    params: IdParams.extend({ week: WeekInPath }),
    answer: z.object({ squad: z.array(ScoredPlayer) }),
    follows: POINTS,
    followsPlay: 'all',
  },
});
