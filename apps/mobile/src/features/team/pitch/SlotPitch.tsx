import { Position, type Player } from '@floodlit/league/accounts';
import { slotPositions } from '@floodlit/league/matches';
import type { Slots } from '@floodlit/league/team';
import { View } from 'react-native';
import { Pitch } from '@/shared/football';
import { gapsLabel } from '@/shared/football/captainTasks';
import { FormationSkeleton } from '@/shared/football/FormationSkeleton';
import { Notice, SectionHeading, Skeleton, Text } from '@/shared/ui';
import { LetterBadge } from './Portrait';
import { Slot } from './Slot';

const FROM_THE_TOP = [...Position.options].reverse();

export const pitchSkeleton = (
  <>
    <Skeleton className="h-6 w-32" />
    <FormationSkeleton lines={[1, 3, 2, 1]} />
    <Skeleton className="h-6 w-20" />
    <Skeleton className="h-24 rounded-2xl" />
  </>
);

interface Props {
  title: string;
  slots: Slots;
  players: Player[];
  sentOff?: ReadonlySet<string>;
  picked?: number;
  /** After kick-off, only the admin can fill a gap. */
  isLocked?: boolean;
  /** Without it, the pitch is only to be looked at. */
  onPick?: (slot: number) => void;
}

export function SlotPitch({ title, slots, players, sentOff, picked, isLocked, onPick }: Props) {
  const positions = slotPositions(slots.length);
  const gaps = slots.filter((id) => !id).length;
  const nobody = isLocked ? 'gap' : 'empty';
  const lineOf = (position: Position) =>
    slots.map(
      (id, slot) =>
        positions[slot] === position && (
          <Slot
            key={slot}
            position={position}
            holder={id ? (players.find((player) => player.id === id) ?? 'former') : nobody}
            isSentOff={Boolean(id && sentOff?.has(id))}
            isPicked={slot === picked}
            onPress={onPick && (() => onPick(slot))}
          />
        ),
    );

  return (
    <View className="gap-2">
      {isLocked && gaps > 0 && (
        <Notice tone="yellow" message={`${gapsLabel(gaps)}. Tell the league admin who played instead.`} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <SectionHeading title={title} />
        <View className="flex-row items-center gap-1">
          <LetterBadge letter="W" />
          <Text variant="caption" tone="secondary">
            counts for the quota
          </Text>
        </View>
      </View>
      <View className="overflow-hidden rounded-2xl">
        <Pitch>
          <View className="gap-0.5 px-1 py-3">
            {FROM_THE_TOP.map((position) => (
              <View key={position} className="flex-row justify-evenly">
                {lineOf(position)}
              </View>
            ))}
          </View>
        </Pitch>
      </View>
    </View>
  );
}
