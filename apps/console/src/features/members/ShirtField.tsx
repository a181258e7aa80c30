import { IoShirtOutline } from 'react-icons/io5';
import { NumberField, typedNumber } from '@/shared/forms';
import { useSeasonMembers } from '@/state';

export const typedShirt = (text: string) => (text.trim() ? typedNumber(text) : null);

interface Props {
  memberId: string | undefined;
  typed: { clubId: string; shirtNumber: string };
}

/** Says who wears the number typed, or else which numbers the chosen club has given out. */
export function ShirtField({ memberId, typed }: Props) {
  const clubmates = (useSeasonMembers().data?.members ?? []).filter(
    ({ id, clubId }) => clubId === typed.clubId && id !== memberId,
  );
  const number = typedShirt(typed.shirtNumber);
  const wearer = number ? clubmates.find(({ shirtNumber }) => shirtNumber === number) : undefined;
  const taken = clubmates.flatMap(({ shirtNumber }) => shirtNumber ?? []).sort((a, b) => a - b);
  const advice = taken.length > 0 ? `Optional. Taken: ${taken.join(', ')}.` : 'Optional';
  return (
    <NumberField
      name="shirtNumber"
      label="Shirt number"
      icon={IoShirtOutline}
      hint={wearer ? `${wearer.name} wears ${number}. ${advice}` : advice}
    />
  );
}
