export { OpeningPage } from './OpeningPage';
export { OtherSeason, SeasonBanner } from './OtherSeason';
export { ReturningPage } from './ReturningPage';
export { RulesRow } from './Rules';
export { SeasonPage } from './SeasonPage';
export { SeasonsPage } from './SeasonsPage';
