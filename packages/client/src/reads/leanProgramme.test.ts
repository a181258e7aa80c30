import { Match, matchRoutes } from '@floodlit/league/matches';
import { expect, test } from 'vitest';
import { MATCH } from '../__mocks__';
import { leanProgramme } from './leanProgramme';

test('a saved programme leaves out defaults, and reads back whole', () => {
  const plain = Match.parse(MATCH);
  const programme = { matches: [plain, { ...plain, goalsStand: false, resultNote: 'Agreed by phone' }] };
  const lean = leanProgramme(programme);
  expect(lean.matches[0]).not.toHaveProperty('stoppages');
  expect(matchRoutes.list.answer.parse(lean)).toEqual(programme);
});
