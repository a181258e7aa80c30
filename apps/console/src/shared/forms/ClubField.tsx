import type { Club } from '@floodlit/league/clubs';
import { IoShieldOutline } from 'react-icons/io5';
import { useClubs } from '@/state';
import { namesById, SelectField } from './choices';

/** The props that make a SelectField pick one of these clubs. */
export const clubChoices = (clubs: Club[]) => ({
  options: { '': 'Choose a club', ...namesById(clubs) },
  errorText: 'Choose a club.',
});

/** Picks one of the season's clubs, as `clubId`. */
export function ClubField({ label, except }: { label: string; except?: string | null }) {
  const clubs = useClubs().clubs.filter(({ id }) => id !== except);
  return <SelectField name="clubId" label={label} icon={IoShieldOutline} {...clubChoices(clubs)} />;
}
