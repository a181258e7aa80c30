import { dayAndTime } from '@floodlit/league/calendar';
import { kickoffOf, type Match } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { buttonLook } from '@/shared/ui';
import { useArenaName, useTimeZone } from '@/state';
import { Scoreboard } from '@/features/desk';

interface Props {
  match: Match;
  /** The buttons that settle it from here. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function MatchCard({ match, actions, children }: Props) {
  const arenaName = useArenaName();
  return (
    <article className="card">
      <h3 className="px-4 py-2 text-xs font-medium text-secondary">
        Week {match.week} · {arenaName(match.arena)} · {dayAndTime(kickoffOf(match), useTimeZone())}
      </h3>
      <Scoreboard match={match} />
      {children}
      <div className="flex flex-wrap justify-end gap-2 border-t border-raised p-3 max-sm:*:flex-auto sm:*:min-w-32">
        <Link href={`/matches/${match.id}`} className={buttonLook('secondary', true)}>
          Open match
        </Link>
        {actions}
      </div>
    </article>
  );
}
