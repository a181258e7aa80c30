import type { Match } from '@floodlit/league/matches';
import { Notice } from '@/shared/ui';

/** Says why a result doesn't count yet, or why it isn't the one that was played. */
export function ResultNote({ match: { status, awardReason } }: { match: Match }) {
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
