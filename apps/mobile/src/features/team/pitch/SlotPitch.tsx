import { Position } from '@floodlit/league/accounts';
import { slotPositions } from '@floodlit/league/matches';
import type { Dugout, Slots } from '@floodlit/league/team';
import { View } from 'react-native';
import { Pitch } from '@/shared/football';
import { FormationSkeleton } from '@/shared/football/FormationSkeleton';
import { LetterBadge } from '@/shared/football/LetterBadge';
import { SectionHeading, Skeleton, Text } from '@/shared/ui';
import { Slot } from './Slot';
import { useTileSize } from './useTileSize';
import { warningAbout } from './warnings';

const FROM_THE_TOP = [...Position.options].reverse();

export const pitchSkeleton = (
  <>
    <Skeleton className="h-6 w-32" />
    <FormationSkeleton lines={[1, 3, 2, 1]} />
    <Skeleton className="h-6 w-20" />
    <Skeleton className="h-24 rounded-2xl" />
  </>
);

export function PitchHeading({ title }: { title: string }) {
  return (
    <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <SectionHeading title={title} />
      <View className="flex-row items-center gap-1">
        <LetterBadge label="W" />
        <Text variant="caption" tone="secondary">
          counts for the quota
        </Text>
      </View>
    </View>
  );
}

interface Props {
  slots: Slots;
  dugout: Dugout;
  sentOff?: ReadonlySet<string>;
  /** Minutes played, by player id. */
  minutes?: ReadonlyMap<string, number>;
  picked?: number;
  /** After kick-off, only the admin can fill a gap. */
  isLocked?: boolean;
  /** Without it, the pitch is only to be looked at. */
  onPick?: (slot: number) => void;
}

export function SlotPitch({ slots, dugout, sentOff, minutes, picked, isLocked, onPick }: Props) {
  const { isShort } = useTileSize();
  const positions = slotPositions(slots.length);
  const nobody = isLocked ? 'gap' : 'empty';
  const lineOf = (position: Position) =>
    slots.map(
      (id, slot) =>
        positions[slot] === position && (
          <Slot
            key={slot}
            position={position}
            holder={id ? (dugout.players.find((player) => player.id === id) ?? 'former') : nobody}
            isSentOff={Boolean(id && sentOff?.has(id))}
            isPicked={slot === picked}
            minutes={id ? minutes?.get(id) : undefined}
            warning={id ? warningAbout(dugout, id) : undefined}
            onPress={onPick && (() => onPick(slot))}
          />
        ),
    );

  return (
    <View className="overflow-hidden rounded-2xl">
      <Pitch>
        <View className={isShort ? 'px-1 pb-1 pt-2' : 'gap-0.5 px-1 py-3'}>
          {FROM_THE_TOP.map((position) => (
            <View key={position} className="flex-row justify-evenly">
              {lineOf(position)}
            </View>
          ))}
        </View>
      </Pitch>
    </View>
  );
}
