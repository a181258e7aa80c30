/** The groups of reads that a change can make stale. */
export const TOPICS = [
  'fixtures',
  'table',
  'lineups',
  'signoffs',
  'clubs',
  'members',
  'rules',
  'seasons',
  'events',
  'rsvps',
  'alerts',
  'team',
  'fantasy',
  'managers',
  'settings',
  'erasures',
  'invitations',
  'bans',
  'calendar',
  'notices',
  'announcements',
] as const;

export type Topic = (typeof TOPICS)[number];
