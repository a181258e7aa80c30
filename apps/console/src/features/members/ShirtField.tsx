import { IoShirtOutline } from 'react-icons/io5';
import { NumberField, typedNumber } from '@/shared/forms';
import { useSeasonMembers } from '@/state';

export const typedShirt = (text: string) => (text.trim() ? typedNumber(text) : null);

interface Props {
  memberId: string | undefined;
  typed: { clubId: string; shirtNumber: string };
  /** In a transfer, the number that an empty field keeps if it is free. */
  brought?: number | null;
}

/** Says who wears the number typed, or else which numbers the chosen club has given out. */
export function ShirtField({ memberId, typed, brought }: Props) {
  const clubmates = (useSeasonMembers().data?.members ?? []).filter(
    ({ id, clubId }) => clubId === typed.clubId && id !== memberId,
  );
  const chosen = typedShirt(typed.shirtNumber);
  const number = chosen ?? brought;
  const wearer = number ? clubmates.find(({ shirtNumber }) => shirtNumber === number) : undefined;
  const taken = clubmates.flatMap(({ shirtNumber }) => shirtNumber ?? []).sort((a, b) => a - b);
  const hints = [
    wearer && `${wearer.name} wears ${number}.`,
    brought && chosen === null
      ? `Left empty, they ${wearer ? 'have no number' : `keep ${brought}`}.`
      : 'Optional.',
    taken.length > 0 && `Taken: ${taken.join(', ')}.`,
  ];
  return (
    <NumberField
      name="shirtNumber"
      label="Shirt number"
      icon={IoShirtOutline}
      hint={hints.filter(Boolean).join(' ')}
    />
  );
}
