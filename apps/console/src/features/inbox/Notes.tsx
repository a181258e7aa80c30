import { opponentOf } from '@floodlit/league/matches';
import type { PrivateNote } from '@floodlit/league/team';
import { AvailabilityPill, Crest, dayAndTime } from '@/shared/football';
import { Paged, Section, TwoLines } from '@/shared/ui';
import { useClubs, useTimeZone } from '@/state';

export function Notes({ notes }: { notes: PrivateNote[] }) {
  const { clubOf } = useClubs();
  const timeZone = useTimeZone();
  if (notes.length === 0) return null;
  return (
    <Section title="Private notes" detail="Only admins see these">
      <Paged items={notes} step={10}>
        {({ noteId, match, clubId, name, state, note, notedAt, notedByName }) => (
          <li key={noteId} className="flex flex-wrap items-center gap-x-3 gap-y-2 p-4">
            <Crest club={clubOf(clubId)} size={40} />
            <TwoLines
              title={name}
              detail={`${clubOf(clubId).name} · week ${match.week} v ${clubOf(opponentOf(match, clubId)).shortName}`}
            />
            <blockquote className="quote">{note}</blockquote>
            <p className="flex-1 text-xs text-secondary">
              {notedByName} · {dayAndTime(notedAt, timeZone)}
            </p>
            {state && <AvailabilityPill state={state} />}
          </li>
        )}
      </Paged>
    </Section>
  );
}
