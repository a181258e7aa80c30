import { PLAIN_STATES } from '@floodlit/client/wording';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Club } from '@floodlit/league/clubs';
import { Arena, isInPlay, isOver, kickoffOf, type Match } from '@floodlit/league/matches';
import { clsx } from 'clsx';
import { Fragment } from 'react';
import { Link } from 'wouter';
import { useArenaName, useSides, useTimeZone } from '@/state';
import { Chevron, Pill, Section } from '../ui';
import { Crest } from './Crest';
import { Clock, ResultPill, useMatchState } from './status';

function ClubLine({ club, goals }: { club: Club; goals?: number }) {
  return (
    <span className="flex items-center gap-2 text-sm font-semibold">
      <Crest club={club} size={20} />
      <span className="flex-1 truncate">{club.name}</span>
      <span className="whitespace-nowrap text-base font-bold tabular-nums">{goals}</span>
    </span>
  );
}

/** Opens the match's own desk. */
function MatchRow({ match }: { match: Match }) {
  const { home, away } = useSides(match);
  const time = timeLabel(kickoffOf(match), useTimeZone());
  const state = useMatchState(match);
  const isLive = isInPlay(match) && state !== 'awaitingResult';
  const score = match.status === 'scheduled' || match.calledOff ? undefined : match;
  return (
    <li>
      <Link href={`/matches/${match.id}`} className={clsx('row pl-3', isLive && 'bg-lime/13')}>
        <span className="grid min-w-12 shrink-0 justify-items-center text-sm font-bold tabular-nums">
          {isOver(match) && 'FT'}
          {isLive ? (
            <Clock match={match} />
          ) : (
            <span
              className={clsx(
                isOver(match) && 'text-xs font-normal text-secondary',
                match.calledOff && 'font-normal text-quiet line-through',
              )}
            >
              {time}
            </span>
          )}
        </span>
        <span className="grid flex-1 grid-cols-1 gap-0.5">
          <ClubLine club={home} goals={score?.homeGoals} />
          <ClubLine club={away} goals={score?.awayGoals} />
          <span className="flex flex-wrap gap-1.5 empty:hidden">
            {!PLAIN_STATES.includes(state) && <ResultPill match={match} />}
            {match.replayOfId && <Pill tone="cyan">Replay</Pill>}
          </span>
        </span>
        <Chevron />
      </Link>
    </li>
  );
}

/** Matches under a heading, with their day. Nothing if there are none. */
export function MatchList({ title, matches }: { title: string; matches: Match[] }) {
  const timeZone = useTimeZone();
  const dayOf = (match: Match) => dayLabel(kickoffOf(match), timeZone);
  const days = [...new Set(matches.map(dayOf))];
  if (days.length === 0) return null;
  return (
    <Section title={title} detail={days.length === 1 && days[0]}>
      {days.map((day) => (
        <Fragment key={day}>
          {days.length > 1 && <h3 className="text-xs font-semibold text-secondary">{day}</h3>}
          <ul className="rows">
            {matches
              .filter((match) => dayOf(match) === day)
              .map((match) => (
                <MatchRow key={match.id} match={match} />
              ))}
          </ul>
        </Fragment>
      ))}
    </Section>
  );
}

/** A MatchList for each arena. */
export function ArenaLists({ matches }: { matches: Match[] }) {
  const arenaName = useArenaName();
  return Arena.options.map((arena) => (
    <MatchList
      key={arena}
      title={arenaName(arena)}
      matches={matches.filter((match) => match.arena === arena)}
    />
  ));
}
