import { POSITIONS } from '@floodlit/client/wording';
import type { Position } from '@floodlit/league/accounts';
import { Text } from '../ui';

export function PositionTag({ position }: { position: Position }) {
  return (
    <Text variant="caption" weight="bold" tone={POSITIONS[position].tone}>
      {position}
    </Text>
  );
}
