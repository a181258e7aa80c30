export { AvailabilityScreen } from './availability/AvailabilityScreen';
export { LiveBenchScreen } from './bench/LiveBenchScreen';
export { LineupBuilderScreen } from './lineup/LineupBuilderScreen';
export { TeamAdminScreen } from './overview/TeamAdminScreen';
export { ResultSignoffScreen } from './signoff/ResultSignoffScreen';
