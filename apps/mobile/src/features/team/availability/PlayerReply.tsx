import { REPLY_TONES } from '@floodlit/client/wording';
import type { Player } from '@floodlit/league/accounts';
import { REPLY_NAMES } from '@floodlit/league/replies';
import { lapsedMarkIds, replyOf, type Dugout } from '@floodlit/league/team';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';

function lookOf(dugout: Dugout, id: string) {
  const answer = replyOf(dugout, id);
  if (answer)
    return { text: `Replied ${REPLY_NAMES[answer]}`, icon: 'chatbubble', tone: REPLY_TONES[answer] } as const;
  return lapsedMarkIds(dugout).includes(id)
    ? ({ text: 'For the old day', icon: 'calendar-outline', tone: 'yellow' } as const)
    : ({ text: 'No reply', icon: 'chatbubble-outline', tone: 'quiet' } as const);
}

/** Takes the room that the picker leaves beside it. */
export function PlayerReply({ player, dugout }: { player: Player; dugout: Dugout }) {
  const isNarrow = useIsNarrow();
  const { text, icon, tone } = lookOf(dugout, player.id);
  return (
    <View
      accessible
      role="group"
      aria-label={`${player.name}: ${text}`}
      className="grow-[99] basis-0 flex-row items-center gap-1.5"
    >
      {!isNarrow && <Icon name={icon} size={14} tone={tone} />}
      <Text
        variant="caption"
        weight={tone === 'quiet' ? 'regular' : 'semibold'}
        tone={tone}
        className="flex-1"
      >
        {text}
      </Text>
    </View>
  );
}
