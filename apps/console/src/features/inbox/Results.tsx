import { kickoffOf } from '@floodlit/league/matches';
import type { OpenResult } from '@floodlit/league/team';
import { Link } from 'wouter';
import { dayAndTime } from '@/shared/football';
import { Button, buttonLook, counted, Section, useSheets } from '@/shared/ui';
import { useTimeZone } from '@/state';
import { AwardSheet, Scoreboard, Signatures } from '@/features/desk';

export function Results({
  title,
  action,
  results,
}: {
  title: string;
  action: string;
  results: OpenResult[];
}) {
  const timeZone = useTimeZone();
  const { sheet, open } = useSheets();
  if (results.length === 0) return null;
  return (
    <Section title={title} detail={counted(results.length, 'match', 'matches')}>
      {results.map(({ match, signoffs }) => (
        <article key={match.id} className="card">
          <h3 className="px-4 py-2 text-xs font-medium text-secondary">
            Week {match.week} · Arena {match.arena} · {dayAndTime(kickoffOf(match), timeZone)}
          </h3>
          <Scoreboard match={match} />
          <Signatures match={match} signoffs={signoffs} />
          <div className="ml-auto grid grid-cols-2 gap-2 p-4 pt-0 sm:w-72">
            <Link href={`/matches/${match.id}`} className={buttonLook('secondary', true)}>
              Open match
            </Link>
            <Button
              small
              kind={match.status === 'disputed' ? 'primary' : 'secondary'}
              onClick={() => open(AwardSheet, { match })}
            >
              {action}
            </Button>
          </div>
        </article>
      ))}
      {sheet}
    </Section>
  );
}
