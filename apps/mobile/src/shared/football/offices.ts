import type { Role } from '@floodlit/league/accounts';

export const OFFICES: Partial<Record<Role, string>> = { captain: 'Captain', vice: 'Vice-captain' };
