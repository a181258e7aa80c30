import type { ScreenDefinition } from '../../shared/routing';

export const peopleScreens: ScreenDefinition[] = [];
