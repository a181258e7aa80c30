import type { Match } from '@floodlit/league/matches';
import type { OpenResult } from '@floodlit/league/team';
import { Button, counted, Section, useSheets } from '@/shared/ui';
import { AcceptScoreSheet, AwardSheet, Signatures } from '@/features/desk';
import { MatchCard } from './MatchCard';

export function Results({ title, results }: { title: string; results: OpenResult[] }) {
  const { sheet, open } = useSheets();
  if (results.length === 0) return null;
  const actionsOn = (match: Match) => (
    <>
      <Button small kind="secondary" onClick={() => open(AcceptScoreSheet, { match })}>
        Accept the recorded score
      </Button>
      {match.status === 'disputed' && (
        <Button small onClick={() => open(AwardSheet, { match })}>
          Settle
        </Button>
      )}
    </>
  );
  return (
    <Section title={title} detail={counted(results.length, 'match', 'matches')}>
      {results.map(({ match, signoffs }) => (
        <MatchCard key={match.id} match={match} actions={actionsOn(match)}>
          <Signatures match={match} signoffs={signoffs} />
        </MatchCard>
      ))}
      {sheet}
    </Section>
  );
}
