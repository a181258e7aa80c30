import type { AnnouncementAudience } from '@floodlit/league/notices';
import { feed } from '@/state';

export const AUDIENCE_NAMES: Record<AnnouncementAudience, string> = {
  everyone: 'Everyone',
  captains: 'Captains',
  club: 'A club',
};

export const unlessPassed = (pinnedUntil?: string | null) =>
  pinnedUntil && Date.parse(pinnedUntil) > feed.clock.now() ? pinnedUntil : null;
