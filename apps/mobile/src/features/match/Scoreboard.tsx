import { isInPlay, isOver, isProvisional, type Match } from '@floodlit/league/matches';
import { View } from 'react-native';
import {
  ClockPill,
  FaceOff,
  KickoffTime,
  LiveLabel,
  Scoreline,
  useOpen,
  type Opponents,
} from '@/shared/football';
import { Pill } from '@/shared/ui';
import { HalvesBar } from './HalvesBar';
import { StreamButton } from './StreamButton';

function Standing({ match }: { match: Match }) {
  if (isInPlay(match)) return <LiveLabel match={match} />;
  if (isProvisional(match)) return <Pill tone="yellow" label="Provisional" />;
  if (match.awardReason) return <Pill tone="cyan" icon="ribbon-outline" label="Awarded" />;
  return <Pill tone="green" icon="checkmark-circle" label="Signed" />;
}

function Clock({ match }: { match: Match }) {
  if (isInPlay(match)) return <ClockPill match={match} keepsMinute testID="match-clock" />;
  return isOver(match) && <Pill size="large" label="Full time" testID="match-clock" />;
}

export function Scoreboard({ match, clubs }: { match: Match; clubs: Opponents }) {
  const open = useOpen();
  return (
    <View className="gap-3 pb-1 pt-2">
      <FaceOff clubs={clubs} crestSize={66} below={<Clock match={match} />} onOpenClub={open.club}>
        {match.status === 'scheduled' ? (
          <KickoffTime match={match} testID="match-clock" />
        ) : (
          <>
            <Standing match={match} />
            <Scoreline match={match} clubs={clubs} testID="match-score" />
          </>
        )}
      </FaceOff>
      {isInPlay(match) && <HalvesBar match={match} />}
      <StreamButton url={match.streamUrl} />
    </View>
  );
}
