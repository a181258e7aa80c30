import { MATCH_STATES } from '@floodlit/client/wording';
import type { Match } from '@floodlit/league/matches';
import { shownStateOf, type Opponents } from '@/shared/football';
import { Notice } from '@/shared/ui';

/** Says why a match is called off, why its result doesn't count, or why that isn't the one that was played. */
export function ResultNote({ match, clubs }: { match: Match; clubs: Opponents }) {
  const { status, awardReason, calledOff } = match;
  if (calledOff) {
    const message = `${MATCH_STATES[calledOff.kind].label}: ${calledOff.reason}`;
    return <Notice tone="secondary" icon="information-circle-outline" message={message} />;
  }
  if (shownStateOf(match, clubs) === 'void') {
    const { name } = clubs.home.withdrawal === 'void' ? clubs.home : clubs.away;
    const message = `${name} withdrew, so this result is out of the table. Its players keep their stats.`;
    return <Notice tone="secondary" icon="information-circle-outline" message={message} />;
  }
  if (status === 'fulltime') {
    return (
      <Notice tone="yellow" icon="create-outline" message="This result counts once both clubs confirm it." />
    );
  }
  if (status === 'disputed') {
    return (
      <Notice icon="flag-outline" message="Disputed. This result counts once the league admin settles it." />
    );
  }
  if (!awardReason) return null;
  return <Notice tone="cyan" icon="ribbon-outline" message={`The league set this score: ${awardReason}`} />;
}
