import type { Club } from '@floodlit/league/clubs';
import { namesById } from '@/shared/forms';
import { useClubs } from '@/state';

export const usePlayingClubs = () => useClubs().clubs.filter(({ withdrawal }) => !withdrawal);

/** Makes a SelectField pick one of these clubs. */
export const pickingFrom = (clubs: Club[]) => ({
  options: { '': 'Choose a club', ...namesById(clubs) },
  errorText: 'Choose a club.',
});
