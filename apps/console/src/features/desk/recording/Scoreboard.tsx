import { kitGlow } from '@floodlit/client/drawing';
import { timeLabel } from '@floodlit/league/calendar';
import type { Club } from '@floodlit/league/clubs';
import { isInPlay, isOver, isToBePlayed, scoreText, type Match } from '@floodlit/league/matches';
import { Clock, Crest, NearDay, ResultPill, useMatchState } from '@/shared/football';
import { Pill } from '@/shared/ui';
import { useSides, useTimeZone } from '@/state';

const Side = ({ club }: { club: Club }) => (
  <div className="flex flex-col items-center gap-1 text-center text-[length:min(0.875rem,4.5vw)] leading-tight font-semibold">
    <Crest club={club} size={48} />
    <span className="line-clamp-2">{club.name}</span>
  </div>
);

export function Scoreboard({ match }: { match: Match }) {
  const { home, away } = useSides(match);
  const timeZone = useTimeZone();
  const state = useMatchState(match);
  return (
    <div
      className="grid grid-cols-[1fr_auto_1fr] gap-1 px-2 py-3"
      style={{
        backgroundImage: `linear-gradient(to right, ${kitGlow(home.kit)}, transparent, ${kitGlow(away.kit)})`,
      }}
    >
      <Side club={home} />
      <div className="flex flex-col items-center gap-1 whitespace-nowrap font-extrabold tabular-nums">
        {match.calledOff && (
          <p className="pt-3">
            <ResultPill match={match} />
          </p>
        )}
        {isToBePlayed(match) && <p className="text-2xl/10">{timeLabel(match.scheduledKickoff, timeZone)}</p>}
        {match.status !== 'scheduled' && (
          <p data-testid="match-score" aria-live="polite" className="text-[2.125rem]/10 tracking-wider">
            {scoreText(match)}
          </p>
        )}
        {state === 'scheduled' && (
          <Pill>
            <NearDay at={match.scheduledKickoff} />
          </Pill>
        )}
        {isInPlay(match) && <Clock match={match} />}
        {(isOver(match) || state === 'notPlayed') && <ResultPill match={match} />}
      </div>
      <Side club={away} />
    </div>
  );
}
