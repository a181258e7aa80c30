import { z } from 'zod';
import { wholeNumber } from '../api';

const Points = wholeNumber('A fantasy score', -20, 20);

/** What each thing that a player does is worth in fantasy. */
export const Scoring = z.object({
  appearance: Points,
  goalGK: Points,
  goalDEF: Points,
  goalMID: Points,
  goalFWD: Points,
  assist: Points,
  cleanSheet: Points,
  yellow: Points,
  red: Points,
  ownGoal: Points,
});
export type Scoring = z.infer<typeof Scoring>;

export const DEFAULT_SCORING: Scoring = {
  appearance: 2,
  goalGK: 6,
  goalDEF: 6,
  goalMID: 5,
  goalFWD: 4,
  assist: 3,
  cleanSheet: 4,
  yellow: -1,
  red: -3,
  ownGoal: -2,
};

export const LeagueRules = z.object({
  season: z.string(),
  startersCount: z.int(),
  minWomenOnPitch: z.int(),
  fantasyBudget: z.number(),
  squadSize: z.int(),
  scoring: Scoring.default(DEFAULT_SCORING),
});
export type LeagueRules = z.infer<typeof LeagueRules>;
