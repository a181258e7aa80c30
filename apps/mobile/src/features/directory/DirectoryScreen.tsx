import { colors } from '@floodlit/client/theme';
import { counted } from '@floodlit/client/wording';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { POSITIONS, useClubLookup, useWithClubs } from '@/shared/football';
import { Header } from '@/shared/frame';
import { CardRow, ListScreen } from '@/shared/frame/ListScreen';
import { Button, EmptyState, Callout, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { SearchField } from '@/shared/ui/SearchField';
import { DirectoryFilterSheet } from './DirectoryFilterSheet';
import { DirectoryRow } from './DirectoryRow';
import { useDirectory, type DirectoryFilters } from './useDirectory';

const headcount = (total: number) => counted(total, 'member');

export function DirectoryScreen() {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const { loadMore, isCutOff, isLoadingMore, ...read } = useDirectory(search, filters);
  const listing = useWithClubs(read);
  const clubOf = useClubLookup();
  const { clubId, position } = filters;
  const applied = [clubId && clubOf(clubId).name, position && `${POSITIONS[position].name}s`]
    .filter(Boolean)
    .join(' · ');

  function showEveryone() {
    setSearch('');
    setFilters({});
  }

  return (
    <ListScreen
      header={
        <>
          <Header
            back
            title="Directory"
            aside={listing.data?.isPartial === false && headcount(listing.data.total)}
          />
          <View className="flex-row gap-2 px-4 py-1">
            <SearchField label="Search by name" value={search} onChangeText={setSearch} />
            <DirectoryFilterSheet filters={filters} onApply={setFilters} />
          </View>
          {applied !== '' && (
            <View className="flex-row items-center gap-3 px-4">
              <Text variant="label" weight="semibold" tone="lime" numberOfLines={2} className="flex-1">
                {applied}
              </Text>
              <Button kind="link" label="Clear filters" onPress={() => setFilters({})} />
            </View>
          )}
        </>
      }
      above={
        isCutOff &&
        listing.data?.isPartial && (
          <Callout
            tone="yellow"
            icon="information-circle-outline"
            message="Only part of the directory is saved on this phone."
          />
        )
      }
      listKey={search + applied}
      query={listing}
      rowsOf={({ players }) => players}
      keyOf={({ id }) => id}
      renderRow={(player, place) => (
        <CardRow {...place}>
          <DirectoryRow player={player} club={clubOf(player.clubId)} />
        </CardRow>
      )}
      onEndReached={loadMore}
      below={isLoadingMore && <ActivityIndicator aria-label="Loading more members" color={colors.lime} />}
      skeleton={<RowsSkeleton />}
      empty={
        search || applied ? (
          <EmptyState
            icon="search-outline"
            title="No members found"
            message="Try another spelling, or fewer filters."
            action={<Button kind="secondary" label="Show everyone" onPress={showEveryone} />}
          />
        ) : (
          <EmptyState
            icon="people-outline"
            title="No members yet"
            message="Players show here once the league has approved them."
          />
        )
      }
    />
  );
}
