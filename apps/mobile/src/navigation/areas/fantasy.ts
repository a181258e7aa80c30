import type { ScreenDefinition } from '../../shared/routing';

export const fantasyScreens: ScreenDefinition[] = [];
