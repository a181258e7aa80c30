import type { ScreenDefinition } from '../../shared/routing';

export const teamScreens: ScreenDefinition[] = [];
