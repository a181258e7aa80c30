export { FantasyRulesScreen } from './FantasyRulesScreen';
export { FantasyScreen } from './FantasyScreen';
export { FantasyCard } from './home/FantasyCard';
export { FantasyPlayerScreen } from './market/FantasyPlayerScreen';
export { FantasyWeekScreen } from './review/FantasyWeekScreen';
export { FantasyManagerScreen } from './standings/FantasyManagerScreen';
export { FantasyHistoryScreen } from './transfers/FantasyHistoryScreen';
export { FantasyTransfersScreen } from './transfers/FantasyTransfersScreen';
