export { inLinkedSeason, LinkedSeason } from './LinkedSeason';
export { useSeasonAside } from './SeasonPicker';
export { useSeasons } from './useSeasons';
