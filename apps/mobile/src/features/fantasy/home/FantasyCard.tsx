import { counted } from '@floodlit/client/wording';
import type { Deadline, TeamSummary, WeekScore } from '@floodlit/league/fantasy';
import { dayAndTime } from '@floodlit/league/calendar';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ordinal } from '@/shared/football';
import { Pop } from '@/shared/motion';
import { Card, Icon, SectionHeading, Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useLeague } from '@/state';
import { useWaitingTransfers } from '../data/useDraft';
import { DeadlineStrip } from '../parts/DeadlineStrip';
import { WeekState } from '../points/WeekState';
import { concernsOf, type Concern } from './concerns';
import { useSummary } from './useSummary';

function Titled({ aside, children }: { aside?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <SectionHeading title="Fantasy" aside={aside} />
      {children}
    </View>
  );
}

function Score({ team, latest }: { team: TeamSummary; latest: WeekScore }) {
  return (
    <>
      <View className="flex-1 items-start gap-1">
        <Pop key={latest.week} trigger={latest.points}>
          <Text variant="title">{counted(latest.points, 'pt')}</Text>
        </Pop>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" tone="secondary">
            Week {latest.week}
          </Text>
          {latest.state !== 'final' && <WeekState state={latest.state} />}
        </View>
      </View>
      <View className="items-center">
        <Text variant="section" tone="lime">
          {ordinal(team.rank)}
        </Text>
        <Text variant="caption" tone="secondary">
          of {team.managers}
        </Text>
      </View>
    </>
  );
}

function ConcernRow({ icon, title, detail }: Concern) {
  return (
    <View className="flex-row items-center gap-2 border-t border-raised px-3 py-2">
      <Icon name={icon} size={18} tone="yellow" />
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

interface TeamCardProps {
  team: TeamSummary;
  next: Deadline | null;
  isQuiet: boolean;
  onPress: () => void;
}

function TeamCard({ team, next, isQuiet, onPress }: TeamCardProps) {
  const { timeZone } = useLeague();
  // The summary can still say live after full time, or when a match was never ended.
  const latest: WeekScore | null =
    isQuiet && team.latest?.state === 'live' ? { ...team.latest, state: 'provisional' } : team.latest;
  const deadline = latest?.state === 'live' ? null : next;
  const waitingTransfers = useWaitingTransfers({ ...team, id: team.teamId });
  const concerns = next ? concernsOf(deadline ? team.doubts : [], waitingTransfers) : [];
  const spoken = [
    'Your fantasy team',
    latest &&
      `Week ${latest.week}, ${latest.state}: ${counted(latest.points, 'point')}. ${ordinal(team.rank)} of ${team.managers}`,
    deadline?.at && `Week ${deadline.week} deadline: ${dayAndTime(deadline.at, timeZone)}`,
    ...concerns.map(({ title, detail }) => `${title}: ${detail}`),
  ];
  return (
    <Card testID="fantasy-card" label={spoken.filter(Boolean).join('. ')} onPress={onPress}>
      {deadline && <DeadlineStrip deadline={deadline} />}
      <View className="flex-row items-center gap-2 p-3">
        {latest ? (
          <Score team={team} latest={latest} />
        ) : (
          <Text variant="label" tone="secondary" className="flex-1">
            Change anything for free until then.
          </Text>
        )}
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </View>
      {concerns.map((concern) => (
        <ConcernRow key={concern.title} {...concern} />
      ))}
    </Card>
  );
}

/** Home's card: live points while a match is in play, else the next deadline and what needs attention by then. */
export function FantasyCard({ isQuiet }: { isQuiet: boolean }) {
  const navigation = useNavigation();
  const summary = useSummary();
  if (!summary) return null;
  const { team, deadline, weeksLeft } = summary;
  const open = () => navigation.navigate('Fantasy');

  if (!team) {
    // Past halfway, a new team can't catch up, and whoever wanted one has been asked often enough.
    if (!isQuiet || !deadline?.at || weeksLeft < deadline.week) return null;
    return (
      <Titled>
        <Card>
          <ListRow
            testID="fantasy-card"
            icon="shirt-outline"
            title="Pick a fantasy team"
            detail={`Join in time for week ${deadline.week}`}
            onPress={open}
          />
        </Card>
      </Titled>
    );
  }

  const isSettled = !team.latest || team.latest.state === 'final';
  if (isSettled && !deadline?.at) return null;
  return (
    <Titled aside={team.name}>
      <TeamCard team={team} next={deadline} isQuiet={isQuiet} onPress={open} />
    </Titled>
  );
}
