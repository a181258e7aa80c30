import type { ScreenDefinition } from '../../shared/routing';

export const membershipScreens: ScreenDefinition[] = [];
