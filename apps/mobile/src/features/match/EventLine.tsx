import { isGoal, scoreText } from '@floodlit/league/matches';
import { replaceEqualDeep } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import { IncidentIcon, type Opponents } from '@/shared/football';
import { Icon, Pill, Text } from '@/shared/ui';
import { EventLink } from './EventLink';
import { Rail, type RailEnds } from './Rail';
import { incidentOf, linesOf, spokenRow, type IncidentRow } from './wording';

/** Each side reads outward from the rail. The score stands across it, which leaves a name the whole half. */
const SIDES = {
  home: { outward: 'flex-row-reverse', align: 'text-right', other: 'away' },
  away: { outward: 'flex-row', align: 'text-left', other: 'home' },
} as const;

const withInitialsJoined = (text: string) => text.replace('. ', '.\u00a0');

interface Props {
  row: IncidentRow;
  rail: RailEnds;
  clubs: Opponents;
  /** During play, or by an award. */
  isRuledOut: boolean;
  isLit: boolean;
}

/** Each snapshot makes every row anew, though a goal changes only the top ones. */
const areEqual = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

export const EventLine = memo(function EventLine({ row, rail, clubs, isRuledOut, isLit }: Props) {
  const { outward, align, other } = SIDES[row.side];
  const { title, detail } = linesOf(row);
  const isOwnGoal = !isRuledOut && row.event.type === 'own_goal';
  return (
    <View role="listitem">
      <EventLink
        event={row.event}
        label={spokenRow(row, clubs, isRuledOut)}
        className={clsx(outward, 'items-center gap-2 py-1.5')}
      >
        <Rail {...rail} />
        <View className={clsx(outward, 'flex-1 justify-end')}>
          {row.kind === 'event' && !isRuledOut && isGoal(row.event) && (
            <Pill tone={isLit ? 'lime' : 'white'} label={scoreText(row.score)} />
          )}
        </View>
        <View
          className={clsx(
            'min-h-8 min-w-8 items-center justify-center rounded-full px-0.5',
            isLit ? 'bg-lime' : 'bg-raised',
          )}
        >
          <Text variant="caption" weight="bold" tone={isLit ? 'page' : isRuledOut ? 'secondary' : 'white'}>
            {`${row.event.minute}'`}
          </Text>
        </View>
        <View className={clsx(outward, 'flex-1 items-center gap-2')}>
          {isRuledOut ? (
            <Icon name="close-circle-outline" size={19} tone="quiet" />
          ) : (
            <IncidentIcon incident={incidentOf(row)} size={19} />
          )}
          <View className="flex-1">
            <Text
              variant="label"
              weight="semibold"
              tone={isRuledOut ? 'quiet' : 'white'}
              numberOfLines={2}
              className={clsx(align, isRuledOut && 'line-through')}
            >
              {title}
            </Text>
            <Text
              variant="caption"
              tone={isOwnGoal ? 'redText' : 'secondary'}
              numberOfLines={3}
              className={align}
            >
              {isRuledOut ? 'Goal ruled out' : withInitialsJoined(detail)}
              {isOwnGoal && (
                <Text variant="caption" tone="secondary">
                  {` (${clubs[other].shortName})`}
                </Text>
              )}
            </Text>
          </View>
        </View>
      </EventLink>
    </View>
  );
}, areEqual);
