export { MatchNotes } from './MatchNotes';
export { MatchReport } from './MatchReport';
export { MatchTab } from './MatchTab';
export { SwapFold } from './SwapFold';
export { UnderScore } from './UnderScore';
