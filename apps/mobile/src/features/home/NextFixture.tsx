import { timeLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Crest,
  FaceOff,
  KickoffTime,
  KitGradient,
  useMatchLink,
  useNearDay,
  useOpponents,
} from '@/shared/football';
import { Icon, Skeleton, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useArenaName, useLeague, useMember } from '@/state';

/** The next match of the member's club, by its opponent. */
export function NextFixtureRow({ match }: { match: Match }) {
  const arenaName = useArenaName();
  const { timeZone } = useLeague();
  const isAtHome = useMember().clubId === match.homeId;
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  const day = useNearDay(match.scheduledKickoff);
  const opponent = isAtHome ? clubs.away : clubs.home;
  return (
    <Touchable {...link} className="flex-row items-center gap-2 py-3 pl-2 pr-3">
      <Crest club={opponent} size={46} />
      <View className="flex-1 gap-1">
        <Text weight="semibold" numberOfLines={2}>
          <Text weight="semibold" tone="secondary">
            {isAtHome ? 'v' : 'at'}
          </Text>{' '}
          {opponent.name}
        </Text>
        <Name variant="caption" tone="secondary">{`${day} · ${arenaName(match.arena)}`}</Name>
      </View>
      <Text variant="section">{timeLabel(match.scheduledKickoff, timeZone)}</Text>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}

/** The next match at the top of Home, when nothing is in play. */
export function NextFixtureHero({ match }: { match: Match }) {
  const arenaName = useArenaName();
  const clubs = useOpponents(match);
  const link = useMatchLink(match, clubs);
  return (
    <Touchable {...link}>
      <KitGradient clubs={clubs} className="pb-4 pt-6">
        <FaceOff clubs={clubs} crestSize={66}>
          <KickoffTime match={match} />
        </FaceOff>
      </KitGradient>
      <View className="flex-row items-center gap-2 border-t border-raised p-3">
        <Icon name="location-outline" size={16} tone="secondary" />
        <Text variant="label" tone="secondary" className="flex-1">
          {arenaName(match.arena)}
          {match.streamUrl && ' · Streamed live'}
        </Text>
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </View>
    </Touchable>
  );
}

/** A skeleton that "Can you play?" covers once it has loaded, so that nothing moves under a thumb. */
export function ReplySlot({ children }: { children: ReactNode }) {
  return (
    <View className="min-h-[97px] border-t border-raised">
      <View className="absolute inset-0 gap-2 p-3">
        <Skeleton className="h-5 w-32" />
        <Skeleton className="h-11 rounded-xl" />
      </View>
      {children}
    </View>
  );
}
