import { scoreText, type Match } from '@floodlit/league/matches';
import { ClockPill, Crest, showsClock, useMatchLink, useMatchState, useOpponents } from '@/shared/football';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useArenaName, useMatchday } from '@/state';

function Strip({ match }: { match: Match }) {
  const clubs = useOpponents(match);
  const { label, onPress } = useMatchLink(match, clubs);
  const arenaName = useArenaName();
  const isRoomy = !useIsNarrow();
  if (!showsClock(useMatchState(match))) return null;
  return (
    <Touchable
      label={`Also playing: ${label}`}
      onPress={onPress}
      testID="other-arena"
      className="mx-4 flex-row items-center gap-1.5 rounded-xl bg-page/60 pl-3 pr-2"
    >
      <Text variant="caption" weight="semibold" tone="secondary" numberOfLines={1} className="flex-1">
        {arenaName(match.arena)}
      </Text>
      {isRoomy && <Crest club={clubs.home} size={18} />}
      <Text variant="caption" weight="semibold">
        {clubs.home.shortName}
      </Text>

      <Text variant="label" weight="heavy">
        {scoreText(match)}
      </Text>

      <Text variant="caption" weight="semibold">
        {clubs.away.shortName}
      </Text>
      {isRoomy && <Crest club={clubs.away} size={18} />}
      <ClockPill match={match} />
      {isRoomy && <Icon name="chevron-forward" size={16} tone="quiet" />}
    </Touchable>
  );
}

/** The live score of the arena that isn't on show. */
export function OtherArena({ arena }: Pick<Match, 'arena'>) {
  const match = useMatchday().data?.live.find((live) => live.arena !== arena);
  return match && <Strip key={match.id} match={match} />;
}
