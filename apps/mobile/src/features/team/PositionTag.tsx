import type { Position } from '@floodlit/league/accounts';
import { POSITIONS } from '@/shared/football';
import { Text } from '@/shared/ui';

export function PositionTag({ position }: { position: Position }) {
  return (
    <Text variant="caption" weight="bold" tone={POSITIONS[position].tone}>
      {position}
    </Text>
  );
}
