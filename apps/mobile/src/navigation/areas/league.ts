import type { ScreenDefinition } from '../../shared/routing';

export const leagueScreens: ScreenDefinition[] = [];
