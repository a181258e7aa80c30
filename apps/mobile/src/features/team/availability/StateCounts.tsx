import { AvailabilityState } from '@floodlit/league/team';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { STATES } from '../states';
import type { SquadRow } from './useAvailabilityForm';

/** How many players have each mark. It also explains the pickers' icons. */
export function StateCounts({ rows }: { rows: SquadRow[] }) {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row flex-wrap gap-2">
      {AvailabilityState.options.map((state) => {
        const { label, icon, tone } = STATES[state];
        const count = rows.filter((row) => row.state === state).length;
        return (
          <View
            key={state}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            className={clsx(
              'grow items-center rounded-2xl bg-card px-0.5 py-2',
              isNarrow ? 'basis-2/5' : 'basis-0',
            )}
          >
            <View className="flex-row items-center gap-1">
              <Icon name={icon} tone={tone} size={18} />
              <Text variant="section">{count}</Text>
            </View>
            <Text variant="caption" tone="secondary" className="text-center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
