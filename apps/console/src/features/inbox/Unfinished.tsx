import type { Match } from '@floodlit/league/matches';
import { MatchList } from '@/shared/football';
import { Button, counted, Section, useSheets } from '@/shared/ui';
import { useSeasonMatches } from '@/state';
import { CallOffSheet, Nights, WalkoverSheet } from '@/features/desk';
import { MatchCard } from './MatchCard';

/** A season imported without its results can leave hundreds. */
const MAX_CARDS = 16;

export function AwaitingResult({ matches }: { matches: Match[] }) {
  if (matches.length === 0) return null;
  return (
    <Section title="Awaiting result" detail="Nobody blew full time">
      {matches.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
    </Section>
  );
}

export function NotPlayed({ matches }: { matches: Match[] }) {
  const { sheet, open } = useSheets();
  if (matches.length === 0) return null;
  const shown = matches.slice(-MAX_CARDS);
  const count = counted(matches.length, 'match', 'matches');
  const actionsOn = (match: Match) => (
    <>
      <Button small kind="secondary" onClick={() => open(CallOffSheet, { match, kind: 'postponed' })}>
        Postpone
      </Button>
      <Button small kind="secondary" onClick={() => open(WalkoverSheet, { match })}>
        Walkover
      </Button>
    </>
  );
  return (
    <Section
      title="Not played"
      detail={shown.length < matches.length ? `The latest ${shown.length} of ${count}` : count}
    >
      <Nights matches={shown} />
      {shown.map((match) => (
        <MatchCard key={match.id} match={match} actions={actionsOn(match)} />
      ))}
      {sheet}
    </Section>
  );
}

export function Postponed() {
  const season = useSeasonMatches().data ?? [];
  return (
    <MatchList
      title="Waiting for a date"
      matches={season.filter(({ calledOff }) => calledOff?.kind === 'postponed')}
    />
  );
}
