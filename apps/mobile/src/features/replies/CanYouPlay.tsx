import { REPLY_TONES } from '@floodlit/client/wording';
import { dayLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import { REPLY_NAMES, ReplyAnswer } from '@floodlit/league/replies';
import { View } from 'react-native';
import { Icon, Callout, Text } from '@/shared/ui';
import { ChoiceChip } from '@/shared/ui/ChoiceChip';
import { useLeague } from '@/state';
import { useOwnReply } from './useOwnReply';

const HEADINGS = {
  asked: { title: 'Can you play?', icon: 'chatbubble-ellipses-outline', tone: 'white' },
  starter: { title: "You're starting", icon: 'shirt', tone: 'lime' },
  bench: { title: 'On the bench', icon: 'shirt-outline', tone: 'cyan' },
  droppedOut: { title: "You've dropped out", icon: 'shirt-outline', tone: 'white' },
} as const;

/** For a coming match of the member's club. It fills the width of a card. */
export function CanYouPlay({ match }: { match: Match }) {
  const { timeZone } = useLeague();
  const { answer, movedFrom, place, isBanned, progress, failure, send } = useOwnReply(match);
  if (isBanned) {
    return (
      <View className="grow justify-center bg-card p-3">
        <Callout tone="yellow" icon="ban-outline" message="You're banned for this match" />
      </View>
    );
  }

  const { title, icon, tone } = HEADINGS[place && answer === 'out' ? 'droppedOut' : (place ?? 'asked')];
  return (
    <View testID="can-you-play" className="grow gap-2 bg-card p-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Icon name={icon} size={16} tone={tone} />
        <Text variant="label" weight="semibold" tone={tone} className="grow">
          {title}
        </Text>
        <Text role="status" variant="caption" tone={progress ? 'yellow' : 'secondary'}>
          {progress ?? (answer ? 'Captains can see it' : place && HEADINGS.asked.title)}
        </Text>
      </View>
      {movedFrom && (
        <Text variant="caption" tone="yellow">
          Your last reply was for {dayLabel(movedFrom, timeZone)}. The match has moved, so reply again.
        </Text>
      )}
      <View role="radiogroup" aria-label="Can you play?" className="flex-row gap-2">
        {ReplyAnswer.options.map((option) => (
          <ChoiceChip
            key={option}
            label={REPLY_NAMES[option]}
            tone={REPLY_TONES[option]}
            icon={option === answer ? 'checkmark' : undefined}
            selected={option === answer}
            onPress={() => send(option)}
            className="min-w-[27%] grow"
          />
        ))}
      </View>
      {failure && <Callout message={failure} />}
    </View>
  );
}
