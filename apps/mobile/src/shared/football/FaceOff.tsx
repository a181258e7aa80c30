import type { Club } from '@floodlit/league/clubs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';
import type { Opponents } from './clubs';
import { Crest } from './Crest';

function Corner({ club, crestSize }: { club: Club; crestSize: number }) {
  return (
    <View className="flex-1 items-center gap-1">
      <Crest club={club} size={crestSize} />
      <Text variant="label" weight="semibold" numberOfLines={3} className="max-w-full text-center">
        {club.name}
      </Text>
    </View>
  );
}

interface Props {
  clubs: Opponents;
  crestSize: number;
  children: ReactNode;
}

/** Two clubs, with the score or the kick-off time between them. */
export function FaceOff({ clubs, crestSize, children }: Props) {
  return (
    <View className="flex-row items-start gap-1 px-2">
      <Corner club={clubs.home} crestSize={crestSize} />
      <View className="min-w-[28%] items-center justify-center" style={{ minHeight: crestSize + 8 }}>
        {children}
      </View>
      <Corner club={clubs.away} crestSize={crestSize} />
    </View>
  );
}
