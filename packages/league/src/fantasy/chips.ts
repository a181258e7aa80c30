import { z } from 'zod';

export const FantasyChip = z.enum(['wildcard', 'free_hit', 'triple_captain']);
export type FantasyChip = z.infer<typeof FantasyChip>;

export const CHIP_NAMES: Record<FantasyChip, string> = {
  wildcard: 'Wildcard',
  free_hit: 'Free Hit',
  triple_captain: 'Triple Captain',
};
