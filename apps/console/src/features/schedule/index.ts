export { AddMatchButton } from './AddMatch';
export { FixtureRows } from './FixtureRows';
export { GENERATE_PATH, GenerateLink } from './GenerateLink';
export { GeneratePage } from './GeneratePage';
export { LongerHalves } from './LongerHalves';
