import type { Player } from '@floodlit/league/accounts';
import type { TeamSheets } from '@floodlit/league/matches';
import { initialledNameOf } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest, useClubLookup, useOpen } from '@/shared/football';
import { Card, Icon, SectionHeading, Text, Touchable } from '@/shared/ui';

const WAYS = {
  on: { icon: 'arrow-up', tone: 'green' },
  off: { icon: 'arrow-down', tone: 'redText' },
} as const;

function Mover({ player, way, when }: { player: Player | undefined; way: keyof typeof WAYS; when: string }) {
  const open = useOpen();
  return (
    <Touchable
      label={`${player?.name ?? 'Former member'} ${way} ${when}`}
      disabled={!player}
      onPress={() => player && open.player(player.id)}
      className="flex-1 flex-row items-center gap-1 py-1"
    >
      <Icon name={WAYS[way].icon} size={14} tone={WAYS[way].tone} />
      <Text
        variant="label"
        weight="medium"
        tone={way === 'on' ? 'white' : 'secondary'}
        numberOfLines={2}
        className="flex-1"
      >
        {player ? initialledNameOf(player) : 'Former member'}
      </Text>
    </Touchable>
  );
}

/** Newest first. */
export function SwapRows({ sheets: { substitutions, lineups, players } }: { sheets: TeamSheets }) {
  const clubOf = useClubLookup();
  const playerOf = (id: string) => players.find((player) => player.id === id);
  const swaps = substitutions
    .flatMap((swap) =>
      lineups
        .filter(({ id }) => id === swap.lineupId)
        .map(({ clubId }) => ({ ...swap, club: clubOf(clubId) })),
    )
    .sort((a, b) => a.minute - b.minute)
    .reverse();
  return swaps.map(({ id, minute, club, onId, offId }, index) => {
    const when = `for ${club.name} in minute ${minute}`;
    return (
      <View
        key={id}
        className={clsx('flex-row items-center gap-2 px-3', index > 0 && 'border-t border-raised')}
      >
        <Text aria-hidden variant="caption" weight="bold" className="min-w-6">
          {`${minute}'`}
        </Text>
        <Crest club={club} size={18} />
        <Mover player={playerOf(onId)} way="on" when={when} />
        <Mover player={playerOf(offId)} way="off" when={when} />
      </View>
    );
  });
}

export function Substitutions({ sheets }: { sheets: TeamSheets }) {
  if (sheets.substitutions.length === 0) return null;
  return (
    <>
      <SectionHeading title="Substitutions" aside="Newest first" />
      <Card>
        <SwapRows sheets={sheets} />
      </Card>
    </>
  );
}
