import { IoShieldOutline } from 'react-icons/io5';
import { useClubs } from '@/state';
import { namesById, SelectField } from './choices';

/** Picks one of the season's clubs, as `clubId`. */
export function ClubField({ label, except }: { label: string; except?: string | null }) {
  const clubs = useClubs().clubs.filter(({ id }) => id !== except);
  return (
    <SelectField
      name="clubId"
      label={label}
      icon={IoShieldOutline}
      options={{ '': 'Choose a club', ...namesById(clubs) }}
      errorText="Choose a club."
    />
  );
}
