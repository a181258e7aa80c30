import type { ColorName } from '@floodlit/client/theme';
import { timeLabel } from '@floodlit/league/calendar';
import { MINUTE_MS, scoreText, WHISTLES, type Match } from '@floodlit/league/matches';
import type { TimelineRow } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/shared/ui';
import { useLeague } from '@/state';
import { Rail, type RailEnds } from './Rail';

interface Props {
  row: Exclude<TimelineRow, { event: unknown }>;
  rail: RailEnds;
  match: Match;
}

interface Marker {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: ColorName;
}

function markerOf({ row, match }: Props, timeZone: string): Marker {
  if (row.kind === 'award')
    return { icon: 'ribbon-outline', tone: 'cyan', label: `Awarded ${scoreText(row.score)}` };
  if (row.kind === 'abandoned')
    return { icon: 'close-circle-outline', label: `Abandoned ${row.minute}' at ${scoreText(row.score)}` };
  if (row.kind === 'stoppage') {
    const stopped = { icon: 'pause', label: `Play stopped ${row.minute}'` } as const;
    if (!row.resumedAt) return { ...stopped, tone: 'yellow', detail: row.reason };
    const minutes = Math.round((Date.parse(row.resumedAt) - Date.parse(row.stoppedAt)) / MINUTE_MS);
    return { ...stopped, detail: minutes > 0 ? `${row.reason} · ${minutes} min` : row.reason };
  }
  const { label } = WHISTLES[row.id];
  if (row.id === 'kickoff')
    return { icon: 'stopwatch-outline', label: `${label} ${timeLabel(row.at, timeZone)}` };
  // The score at a whistle is left out once an award has overturned the goals.
  const scored = match.goalsStand ? `${label} ${scoreText(row.score)}` : label;
  return row.id === 'halftime'
    ? { icon: 'pause', label: scored }
    : { icon: 'flag-outline', label: match.awardReason ? label : scored };
}

/** A row across the timeline: a whistle, a stoppage, an abandonment or an award. */
export function MarkerLine(props: Props) {
  const { icon, label, detail, tone } = markerOf(props, useLeague().timeZone);
  return (
    <View role="listitem" className="flex-row items-center gap-2 py-1.5">
      <Rail {...props.rail} />
      <View className="h-px flex-1 bg-raised" />
      <View className="shrink items-center rounded-2xl border border-raised bg-page px-3 py-[5px]">
        <View className="flex-row items-center gap-1">
          <Icon name={icon} size={13} tone={tone ?? 'secondary'} />
          <Text variant="caption" weight="bold" tone={tone}>
            {label}
          </Text>
        </View>
        {detail !== undefined && (
          <Text variant="caption" tone="secondary" className="max-w-full text-center">
            {detail}
          </Text>
        )}
      </View>
      <View className="h-px flex-1 bg-raised" />
    </View>
  );
}
