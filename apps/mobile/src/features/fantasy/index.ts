export { FantasyRulesScreen } from './FantasyRulesScreen';
export { FantasyScreen } from './FantasyScreen';
export { FantasyPlayerScreen } from './market/FantasyPlayerScreen';
export { FantasyManagerScreen } from './standings/FantasyManagerScreen';
export { FantasyHistoryScreen } from './transfers/FantasyHistoryScreen';
export { FantasyTransfersScreen } from './transfers/FantasyTransfersScreen';
