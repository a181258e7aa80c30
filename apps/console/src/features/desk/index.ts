export { DeskPage } from './DeskPage';
export { AwardSheet } from './match/AwardSheet';
export { MatchPage } from './match/MatchPage';
export { Signatures } from './match/Signatures';
export { MatchesPage } from './MatchesPage';
export { Unsaved } from './recording/Unsaved';
export { Scoreboard } from './recording/Scoreboard';
export { useUnsentEntries } from './recording/entries';
