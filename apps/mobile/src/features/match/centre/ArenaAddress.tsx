import type { Arena } from '@floodlit/league/matches';
import { Card, Icon, Text } from '@/shared/ui';
import { useLeague } from '@/state';

export function ArenaAddress({ arena }: { arena: Arena }) {
  const { address } = useLeague().arenas[arena];
  if (!address) return null;
  return (
    <Card className="flex-row items-center gap-2 p-3">
      <Icon name="location-outline" size={18} tone="secondary" />
      <Text selectable variant="label" className="flex-1">
        {address}
      </Text>
    </Card>
  );
}
