import { dayLabel } from '@floodlit/league/calendar';
import { involves, kickoffOf, type Match, type Matchday, type Snapshot } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FixtureList } from '@/shared/football';
import { Card, EmptyState } from '@/shared/ui';
import { useHasPainted } from '@/shared/useHasPainted';
import { useIsOffline, useLeague, useMember } from '@/state';
import { useAgenda } from './agenda';
import { CaptainDue } from './CaptainDue';
import { LastSynced, useSyncTime } from './LastSynced';
import { NextFixtureHero, NextFixtureRow, ReplySlot } from './NextFixture';
import { OwnClubCard } from './OwnClubCard';
import type { QuietDayCards } from './quietDay';
import { ReadAhead } from './ReadAhead';
import { ScoreCard } from './ScoreCard';
import { Section } from './Section';

/** The parts of Home that aren't in its first download. */
export interface LaterCards {
  QuietDayCards: typeof QuietDayCards;
  pinned: (isQuiet: boolean) => ReactNode;
  canYouPlay: (match: Match, isQuiet: boolean) => ReactNode;
  fantasy: (isQuiet: boolean) => ReactNode;
  alertsOffer: ReactNode;
}

/** Names the week only if all the matches belong to it. */
const weekOf = ([first, ...rest]: readonly Match[]) =>
  first && rest.every(({ week }) => week === first.week) ? `Week ${first.week}` : undefined;

function LiveDate({ matches }: { matches: Snapshot[] }) {
  const { timeZone } = useLeague();
  const isOffline = useIsOffline();
  const syncTime = useSyncTime();
  if (isOffline && syncTime) return `Scores as of ${syncTime}`;
  return [weekOf(matches), matches[0] && dayLabel(kickoffOf(matches[0]), timeZone)]
    .filter(Boolean)
    .join(' · ');
}

function Fixtures({ title, matches }: { title: string; matches: Match[] }) {
  if (matches.length === 0) return null;
  return (
    <Section title={title} aside={weekOf(matches)}>
      <FixtureList matches={matches} />
    </Section>
  );
}

type Props = LaterCards & { matchday: Matchday };

function BelowScores({ matchday, agenda, ...later }: Props & { agenda: ReturnType<typeof useAgenda> }) {
  const { clubId } = useMember();
  const { live, next, lastResult, results, comingUp } = agenda;
  const isQuiet = live.length === 0;
  const hasPainted = useHasPainted();
  const otherMatches = (
    <>
      <Fixtures title={lastResult ? 'Other results' : 'Latest results'} matches={results} />
      <Fixtures title="Coming up" matches={comingUp} />
    </>
  );
  return (
    <>
      {hasPainted && later.pinned(isQuiet)}
      <CaptainDue />
      {next && (
        <Section title="Next fixture" aside={weekOf([next])}>
          <Card>
            {isQuiet ? <NextFixtureHero match={next} /> : <NextFixtureRow match={next} />}
            {involves(next, clubId) && <ReplySlot>{hasPainted && later.canYouPlay(next, isQuiet)}</ReplySlot>}
          </Card>
        </Section>
      )}
      {isQuiet && !next && !lastResult && results.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No fixtures yet"
          message="Once the league publishes its programme, the next match and live scores will be here."
        />
      )}
      {clubId && (
        <Section title="Your club">
          <OwnClubCard clubId={clubId} />
        </Section>
      )}
      {hasPainted && later.fantasy(isQuiet)}
      {isQuiet && hasPainted && (
        <later.QuietDayCards lastResult={lastResult} hasSeasonBegun={matchday.recent.length > 0}>
          {otherMatches}
        </later.QuietDayCards>
      )}
      {!isQuiet && otherMatches}
      {!isQuiet && clubId && later.alertsOffer}
      <LastSynced />
      <ReadAhead />
    </>
  );
}

/** On a match night the first frame holds the scores alone. Even their date waits, as the first use of Intl is slow. */
export function MatchdayView(props: Props) {
  const agenda = useAgenda(props.matchday, useMember().clubId);
  const hasPainted = useHasPainted();
  const isQuiet = agenda.live.length === 0;
  return (
    <View className="-mt-1 gap-4">
      {!isQuiet && (
        <Section title="Live now" aside={hasPainted && <LiveDate matches={agenda.live} />}>
          {agenda.live.map((match) => (
            <ScoreCard key={match.id} match={match} />
          ))}
        </Section>
      )}
      {(isQuiet || hasPainted) && <BelowScores agenda={agenda} {...props} />}
    </View>
  );
}
