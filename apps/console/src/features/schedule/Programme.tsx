import { dayLabel } from '@floodlit/league/calendar';
import { involves } from '@floodlit/league/matches';
import type { PlannedMatch } from '@floodlit/league/schedule';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { IoChevronDown, IoChevronUp } from 'react-icons/io5';
import { Section } from '@/shared/ui';
import { useTimeZone } from '@/state';
import { usePlayingClubs } from './clubs';
import { FixtureLine } from './FixtureLine';

function Week({ week, day, matches }: { week: number; day: string; matches: PlannedMatch[] }) {
  const [isOpen, setIsOpen] = useState(week === 1);
  const resting = usePlayingClubs().find(({ id }) => !matches.some((match) => involves(match, id)));
  const Chevron = isOpen ? IoChevronUp : IoChevronDown;
  return (
    <li>
      <button
        type="button"
        aria-expanded={isOpen}
        className="row min-h-12"
        onClick={() => setIsOpen(!isOpen)}
      >
        <span className="flex-1 font-semibold">Week {week}</span>
        <span className="text-sm text-secondary">{day}</span>
        <Chevron aria-hidden size={18} className="shrink-0 text-quiet" />
      </button>
      {isOpen && (
        <ul className="pb-2">
          {matches.map((match) => (
            <li key={match.id} className="row min-h-0 py-2">
              <FixtureLine match={match} />
            </li>
          ))}
          {resting && <li className="px-4 py-2 text-sm text-secondary">Bye: {resting.name}</li>}
        </ul>
      )}
    </li>
  );
}

export function Programme({ matches }: { matches: PlannedMatch[] }) {
  const timeZone = useTimeZone();
  const openers = uniqBy(matches, ({ week }) => week);
  return (
    <Section title="Programme" detail={`${openers.length} weeks`}>
      <ol className="rows">
        {openers.map(({ week, scheduledKickoff }) => (
          <Week
            key={week}
            week={week}
            day={dayLabel(scheduledKickoff, timeZone)}
            matches={matches.filter((match) => match.week === week)}
          />
        ))}
      </ol>
    </Section>
  );
}
