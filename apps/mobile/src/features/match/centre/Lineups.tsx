import type { Club } from '@floodlit/league/clubs';
import { isToBePlayed } from '@floodlit/league/matches';
import type { Side } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest, Pitch, useOpen } from '@/shared/football';
import { Card, EmptyState, Pill, QueryView, SectionHeading, Skeleton, Text, Touchable } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { Gap, Starter, Substitute } from './Players';
import type { ShownMatch } from './shownMatch';
import { Substitutions } from './Substitutions';
import { clubSheetOf, type ClubSheet } from './teamSheet';

function ClubStrip({ club, sheet, isShort }: { club: Club; sheet?: ClubSheet; isShort?: boolean }) {
  const outfield = sheet?.lines.filter(({ position }) => position !== 'GK');
  const shape = outfield?.map(({ players, gaps }) => players.length + gaps.length).join('-');
  const open = useOpen();
  return (
    <Touchable
      label={shape ? `${club.name}, ${shape}` : club.name}
      onPress={() => open.club(club.id)}
      className="flex-row items-center gap-2 px-3 py-2.5"
    >
      <Crest club={club} size={20} />
      <Text variant="label" weight="semibold" className="min-w-0 flex-1">
        {isShort ? club.shortName : club.name}
      </Text>
      {shape !== undefined && (
        <Text variant="label" weight="medium" tone="secondary">
          {shape}
        </Text>
      )}
    </Touchable>
  );
}

function PitchHalf({ side, club, sheet }: { side: Side; club: Club; sheet?: ClubSheet }) {
  return (
    <View
      role="group"
      aria-label={`${club.name} starters`}
      className={clsx(
        'min-h-[19rem] items-center justify-around gap-1 p-3',
        side === 'away' && 'flex-col-reverse',
      )}
    >
      {!sheet && <Pill label="Lineup not submitted" />}
      {sheet?.lines.map(({ position, players, gaps }) => (
        <View key={position} className="w-full flex-row flex-wrap justify-center gap-y-1">
          {players.map((player) => (
            <Starter key={player.id} player={player} />
          ))}
          {gaps.map((slot) => (
            <Gap key={slot} position={position} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Bench({ club, sheet }: { club: Club; sheet?: ClubSheet }) {
  const isNarrow = useIsNarrow();
  return (
    <View role="group" aria-label={`${club.name} bench`} className="flex-1">
      <ClubStrip club={club} isShort={isNarrow} />
      <View className="border-t border-raised py-1.5">
        {sheet?.bench.map((player) => (
          <Substitute key={player.id} player={player} />
        ))}
        {!sheet?.bench.length && (
          <Text variant="label" tone="secondary" className="px-3 py-1.5">
            No one named
          </Text>
        )}
      </View>
    </View>
  );
}

export function Lineups({ sheets, match, snapshot, clubs }: ShownMatch) {
  const played = snapshot ?? { ...match, events: [], ruledOut: [] };
  const empty = isToBePlayed(match) ? (
    <EmptyState
      icon="shirt-outline"
      title="No lineups yet"
      message="Each lineup appears here once its captain submits it."
    />
  ) : (
    <EmptyState
      icon="shirt-outline"
      title="No lineups"
      message="Neither club submitted a lineup for this match."
    />
  );
  return (
    <QueryView
      query={sheets}
      skeleton={<Skeleton className="h-96 rounded-2xl" />}
      isEmpty={({ lineups }) => lineups.length === 0}
      empty={empty}
    >
      {(submitted) => {
        const home = { club: clubs.home, sheet: clubSheetOf(submitted, match.homeId, played) };
        const away = { club: clubs.away, sheet: clubSheetOf(submitted, match.awayId, played) };
        return (
          <>
            <Card>
              <ClubStrip {...home} />
              <Pitch>
                <PitchHalf side="home" {...home} />
                <PitchHalf side="away" {...away} />
              </Pitch>
              <ClubStrip {...away} />
            </Card>
            {played.goalsStand && played.events.some(({ assistId }) => assistId) && (
              <Text variant="caption" tone="quiet" className="text-center">
                <Text variant="caption" weight="heavy" tone="cyan">
                  A
                </Text>{' '}
                marks an assist.
              </Text>
            )}
            <SectionHeading title="Bench" />
            <Card className="flex-row">
              <Bench {...home} />
              <View className="w-px bg-raised" />
              <Bench {...away} />
            </Card>
            <Substitutions sheets={submitted} />
          </>
        );
      }}
    </QueryView>
  );
}
