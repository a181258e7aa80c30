import { DIFFICULTY_COLORS } from '@floodlit/client/theme';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spokenDifficulty } from '@/shared/football/DifficultyCell';
import { Text } from '@/shared/ui';
import type { Outlook, RatedOpponent } from '../data/useOutlook';

export const spokenOutlook = ({ opponents = [], doubt }: Outlook) =>
  [...opponents.map((rated) => `plays ${spokenDifficulty(rated)}`), doubt].filter(Boolean).join(', ');

/** An opponent on the colour of its difficulty. `bare` leaves out the number. */
export function OpponentTag({
  opponent,
  difficulty,
  bare,
  className,
}: RatedOpponent & { bare?: boolean; className: string }) {
  const { ground, ink } = DIFFICULTY_COLORS[difficulty];
  return (
    <View className={clsx('items-center', className)} style={{ backgroundColor: ground }}>
      <Text
        variant="caption"
        weight="semibold"
        tone={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={bare ? 1 : 1.3}
      >
        {bare ? opponent.shortName : `${opponent.shortName} ${difficulty}`}
      </Text>
    </View>
  );
}

/** Whom a player meets in the open week, and any doubt that they will play. */
export function OutlookLine({ opponents = [], doubt, children }: Outlook & { children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
      {opponents.length > 0 && (
        <Text variant="caption" tone="secondary">
          v
        </Text>
      )}
      {opponents.map((rated, place) => (
        <OpponentTag key={place} {...rated} className="rounded px-1.5" />
      ))}
      {doubt && (
        <Text variant="caption" weight="semibold" tone="yellow">
          {doubt}
        </Text>
      )}
      {children}
    </View>
  );
}
