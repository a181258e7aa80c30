import { counted } from '@floodlit/client/wording';
import { useAction } from '@floodlit/hooks/writes';
import { timeLabel } from '@floodlit/league/calendar';
import { ReplyAnswer } from '@floodlit/league/replies';
import { currentSquad, silentPlayers, teamRoutes, wasRemindedToday } from '@floodlit/league/team';
import { View } from 'react-native';
import { useMatchState } from '@/shared/football';
import { useQuarterHour } from '@/shared/football/ticking';
import { SaveStatus } from '@/shared/SaveStatus';
import { Card, Callout, Text } from '@/shared/ui';
import { sendWrite, useLeague, useMember } from '@/state';
import type { DugoutProps } from '../dugoutScreen';
import { RowButton } from '../RowButton';

interface Props extends DugoutProps {
  /** How many marks a fill would change. */
  toFill: number;
  onFill: () => void;
}

/** What the squad has answered, with the ways to use that and to ask the rest. */
export function Replies({ match, dugout, toFill, onFill }: Props) {
  const { replies, lapsedReplies, remindedAt } = dugout;
  const { timeZone } = useLeague();
  const ownId = useMember().id;
  const isReminded = wasRemindedToday(dugout, timeZone, useQuarterHour());
  const silent = silentPlayers(dugout).filter(({ id }) => id !== ownId).length;
  const reminder = useAction(() =>
    sendWrite(
      teamRoutes.remind,
      { params: { id: match.id } },
      { label: 'Reminder', refreshes: ['team'], form: `/team/${match.id}/availability` },
    ),
  );
  if (useMatchState(match) !== 'scheduled') return null;
  const counts = ReplyAnswer.options.map(
    (option) => `${replies.filter(({ answer }) => answer === option).length} ${option}`,
  );

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" weight="semibold">
          {replies.length} of {currentSquad(dugout).length} replied
        </Text>
        <Text variant="caption" tone="secondary">
          {counts.join(' · ')}
        </Text>
      </View>
      {lapsedReplies > 0 && (
        <Callout
          tone="yellow"
          icon="calendar-outline"
          message={`The match has moved since ${counted(lapsedReplies, 'player')} last replied. Check the marks made for the old day.`}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <RowButton
          isMain
          className="grow items-center"
          text={toFill > 0 ? `Fill ${toFill} from replies` : 'Nothing to fill'}
          disabled={toFill === 0}
          onPress={onFill}
        />
        {silent > 0 && (
          <RowButton
            className="grow items-center"
            text={
              isReminded && remindedAt
                ? `Reminded at ${timeLabel(remindedAt, timeZone)}`
                : `Remind ${counted(silent, 'player')}`
            }
            disabled={isReminded || reminder.busy}
            onPress={reminder.run}
          />
        )}
      </View>
      <SaveStatus failure={isReminded ? undefined : reminder.failure} />
    </Card>
  );
}
