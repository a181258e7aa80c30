import { matchScreenWith } from '@/features/match';
import { later } from '../later';

const optional = { isOptional: true };

export const matchScreen = matchScreenWith({
  MatchTab: later('MatchTab'),
  UnderScore: later('UnderScore', optional),
  MatchNotes: later('MatchNotes', optional),
  SwapFold: later('SwapFold', optional),
  MatchReport: later('MatchReport', optional),
});
