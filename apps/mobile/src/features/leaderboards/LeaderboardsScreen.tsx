import type { Gender } from '@floodlit/league/accounts';
import { playerRoutes } from '@floodlit/league/players';
import { BOARD_SIZE, RankedStat, type Leader } from '@floodlit/league/stats';
import { useState } from 'react';
import { View } from 'react-native';
import { ordinal, useClubLookup, useWithClubs } from '@/shared/football';
import { Header } from '@/shared/frame';
import { CardRow, ListScreen, type RowPlace } from '@/shared/frame/ListScreen';
import { inLinkedSeason, useSeasonAside } from '@/shared/seasons';
import { EmptyState, Skeleton, Text, UnderlineTabs } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { Segmented } from '@/shared/ui/Segmented';
import { useMember, usePastSeason, useSeasonRead } from '@/state';
import { BOARDS, unitFor } from './boards';
import { LeaderCard } from './LeaderCard';
import { LeaderHeadings, LeaderRow } from './LeaderRow';

const GENDERS = [
  { key: 'M', label: 'Men' },
  { key: 'F', label: 'Women' },
] as const;

const TABS = RankedStat.options.map((key) => ({ key, label: BOARDS[key].label }));

const skeleton = (
  <>
    <Skeleton className="h-[104px] rounded-2xl" />
    <RowsSkeleton />
  </>
);

function Leaderboards() {
  const aside = useSeasonAside(`Top ${BOARD_SIZE}`);
  const past = usePastSeason();
  const member = useMember();
  const [gender, setGender] = useState<Gender>(member.gender ?? 'M');
  const [stat, setStat] = useState<RankedStat>('goals');
  const boards = useWithClubs(useSeasonRead(playerRoutes.leaderboards));
  const clubOf = useClubLookup();
  const board = BOARDS[stat];
  const leaders = boards.data?.[gender][stat] ?? [];
  const [first, second] = leaders;
  const last = leaders.at(-1);

  function renderRow(leader: Leader, { isLast }: RowPlace) {
    const props = { leader, board, club: clubOf(leader.clubId) };
    return leader === first ? (
      <View className="pb-3">
        <LeaderCard {...props} isJoint={second?.rank === 1} />
      </View>
    ) : (
      <CardRow isFirst={leader === second} isLast={isLast}>
        {leader === second && <LeaderHeadings board={board} />}
        <LeaderRow {...props} isOwn={leader.id === member.id} />
      </CardRow>
    );
  }

  return (
    <ListScreen
      header={
        <>
          <Header back title="Leaderboards" aside={aside} wideAside />
          <View className="px-4 py-1">
            <Segmented label="Men or women" options={GENDERS} selected={gender} onSelect={setGender} />
          </View>
          <UnderlineTabs tabs={TABS} selected={stat} onSelect={setStat} />
        </>
      }
      listKey={gender + stat + past?.id}
      query={boards}
      rowsOf={() => leaders}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      below={
        last?.moreTied && (
          <Text variant="label" tone="secondary" className="text-center">
            And {last.moreTied} more tied for {ordinal(last.rank)}, on {last.total}{' '}
            {unitFor(last.total, board)}
          </Text>
        )
      }
      skeleton={skeleton}
      empty={
        <EmptyState
          icon={board.icon}
          tone={board.tone}
          title={`No ${board.unit}s${past ? '' : ' yet'}`}
          message={
            past
              ? 'Everyone ended this season on zero.'
              : 'Everyone is on zero. Stats count once both clubs have signed a result.'
          }
        />
      }
    />
  );
}

export const LeaderboardsScreen = inLinkedSeason(Leaderboards);
