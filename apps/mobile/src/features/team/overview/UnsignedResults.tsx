import { scoreText } from '@floodlit/league/matches';
import { signoffOf, type OpenResult } from '@floodlit/league/team';
import { Crest } from '@/shared/football';
import { Card, SectionHeading } from '@/shared/ui';
import { useMember } from '@/state';
import { BADGES } from '../signoff/badges';
import { useFixtureWords } from '../useFixtureWords';
import { useOpenTask } from '../useOpenTask';
import { StatusRow } from './StatusRow';

function UnsignedRow({ match, signoffs, divided }: OpenResult & { divided: boolean }) {
  const { opponent, versus } = useFixtureWords(match);
  const open = useOpenTask(match);
  const awaited = signoffOf(signoffs, useMember().clubId) ? BADGES.theirTurn : BADGES.ourTurn;
  const badge = match.status === 'disputed' ? BADGES.disputed : awaited;
  const detail = `Week ${match.week} · Ended ${scoreText(match)}`;
  return (
    <StatusRow
      divided={divided}
      leading={<Crest club={opponent} size={40} />}
      title={versus}
      detail={detail}
      badge={badge}
      onPress={() => open('signoff')}
    />
  );
}

export function UnsignedResults({ results }: { results: OpenResult[] }) {
  if (results.length === 0) return null;
  return (
    <>
      <SectionHeading title="Unsigned results" aside="Not in the table yet" />
      <Card>
        {results.map((result, index) => (
          <UnsignedRow key={result.match.id} {...result} divided={index > 0} />
        ))}
      </Card>
    </>
  );
}
