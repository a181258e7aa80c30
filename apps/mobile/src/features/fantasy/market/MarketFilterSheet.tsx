import { counted } from '@floodlit/client/wording';
import { filterMarket, type FantasyPlayer, type MarketFilters } from '@floodlit/league/fantasy';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ClubFilter, PositionFilter } from '@/shared/filters';
import { Sheet } from '@/shared/sheet';
import { Button } from '@/shared/ui';
import { FilterButton } from '@/shared/ui/FilterButton';
import { useSheet } from '../parts/useSheet';
import { PriceRange } from './PriceRange';

interface Props {
  players: FantasyPlayer[];
  search: string;
  filters: MarketFilters;
  onApply: (filters: MarketFilters) => void;
}

export function MarketFilterSheet({ players, search, filters, onApply }: Props) {
  const { show, control } = useSheet();
  const [draft, setDraft] = useState(filters);
  const amend = (change: MarketFilters) => setDraft({ ...draft, ...change });
  const active = [filters.position, filters.clubId, filters.minPrice ?? filters.maxPrice].filter(
    Boolean,
  ).length;

  function apply(chosen: MarketFilters) {
    onApply(chosen);
    control.onClose();
  }

  return (
    <>
      <FilterButton
        active={active}
        onPress={() => {
          Keyboard.dismiss();
          setDraft(filters);
          show();
        }}
      />
      <Sheet
        title="Filter players"
        action={
          <Button
            label={`Show ${counted(filterMarket(players, draft, search).length, 'player')}`}
            onPress={() => apply(draft)}
          />
        }
        {...control}
      >
        {players.length > 0 && (
          <PriceRange prices={players.map(({ price }) => price)} range={draft} onChange={amend} />
        )}
        <PositionFilter value={draft.position} onChange={(position) => amend({ position })} />
        <ClubFilter value={draft.clubId} onChange={(clubId) => amend({ clubId })} />
        {active > 0 && (
          <Button kind="link" label="Clear filters" onPress={() => apply({})} className="-my-2" />
        )}
      </Sheet>
    </>
  );
}
