export { ChampionRow } from './ChampionRow';
export { HonoursScreen } from './HonoursScreen';
