import type { Role } from '@floodlit/league/accounts';

export const CAPTAIN_TITLES: Partial<Record<Role, string>> = { captain: 'Captain', vice: 'Vice-captain' };
