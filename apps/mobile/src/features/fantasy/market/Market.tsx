import {
  fantasyRoutes,
  filterMarket,
  sortMarket,
  type MarketFilters,
  type MarketOrder,
} from '@floodlit/league/fantasy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClubLookup, useWithClubs } from '@/shared/football';
import { CardRow, ListScreen } from '@/shared/frame/ListScreen';
import { Button, EmptyState } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { SearchField } from '@/shared/ui/SearchField';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useRead } from '@/state';
import { useOutlook } from '../data/useOutlook';
import { MEASURES } from '../parts/figures';
import { MarketFilterSheet } from './MarketFilterSheet';
import { MarketHeadings, MarketRow } from './MarketRow';
import { SortBar } from './SortBar';

/** Held by the screen, so that a look at another tab loses none of it. */
export function useMarketView(by: MarketOrder['by'] = 'price') {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<MarketFilters>({});
  const [order, setOrder] = useState<MarketOrder>({ by, descending: true });
  return { search, setSearch, filters, setFilters, order, setOrder };
}

interface Props {
  view: ReturnType<typeof useMarketView>;
  owned?: string[];
  /** Gives each row a button that adds or removes its player. */
  onToggle?: (id: string) => void;
  /** What the bank lacks to buy a player, in tenths. Unaffordable players come last. */
  shortfallOf?: (id: string) => number;
  /** Players who are owned already, so can't fill an empty place. They come last of all. */
  keptIds?: string[];
  warnings?: ReactNode;
  footer?: ReactNode;
}

export function Market({
  view,
  owned = [],
  onToggle,
  shortfallOf = () => 0,
  keptIds = [],
  warnings,
  footer,
}: Props) {
  const { search, setSearch, filters, setFilters, order, setOrder } = view;
  const market = useWithClubs(useRead(fantasyRoutes.market));
  const clubOf = useClubLookup();
  const outlookOf = useOutlook();
  const everyone = market.data?.players ?? [];
  const sorted = sortMarket(filterMarket(everyone, filters, search), order);
  const offered = sorted.filter(({ memberId }) => !keptIds.includes(memberId));
  const affordable = offered.filter(({ memberId }) => shortfallOf(memberId) === 0);
  const shown = [...new Set([...affordable, ...offered, ...sorted])];
  // A narrow phone and a row's button each take the room of a column. Price and the sorted one always show.
  const room = MEASURES.length - Number(useIsNarrow()) - Number(onToggle !== undefined);
  const fitting = [...new Set(['price', order.by, ...MEASURES])].slice(0, room);
  const measures = MEASURES.filter((measure) => fitting.includes(measure));

  function showEveryone() {
    setSearch('');
    setFilters({});
  }

  return (
    <ListScreen
      header={false}
      footer={footer}
      above={
        <>
          {warnings}
          <View className="flex-row gap-2">
            <SearchField label="Search players" value={search} onChangeText={setSearch} />
            <MarketFilterSheet players={everyone} search={search} filters={filters} onApply={setFilters} />
          </View>
          <SortBar order={order} onChange={setOrder} />
        </>
      }
      query={market}
      // Keyed by place, so that a new order redraws the rows rather than building them again.
      rowsOf={() => [...shown.entries()]}
      keyOf={([place]) => String(place)}
      renderRow={([, player], place) => (
        <CardRow {...place}>
          {place.isFirst && (
            <MarketHeadings count={shown.length} measures={measures} hasToggle={onToggle !== undefined} />
          )}
          <MarketRow
            player={player}
            club={clubOf(player.clubId)}
            outlook={outlookOf({ listing: player })}
            shortTenths={shortfallOf(player.memberId)}
            measures={measures}
            sortedBy={order.by}
            isOwned={owned.includes(player.memberId)}
            onToggle={onToggle}
          />
        </CardRow>
      )}
      skeleton={<RowsSkeleton />}
      empty={
        everyone.length > 0 ? (
          <EmptyState
            icon="search-outline"
            title="No players found"
            message="Try another spelling, or a wider price range."
            action={<Button kind="secondary" label="Show everyone" onPress={showEveryone} />}
          />
        ) : (
          <EmptyState
            icon="shirt-outline"
            title="No players yet"
            message="The market opens once the league has approved its players."
          />
        )
      }
    />
  );
}
