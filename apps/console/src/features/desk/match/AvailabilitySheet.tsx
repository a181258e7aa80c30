import type { Club } from '@floodlit/league/clubs';
import type { Note, NotedAvailability } from '@floodlit/league/team';
import { AvailabilityPill, dayAndTime } from '@/shared/football';
import { Section, Sheet } from '@/shared/ui';
import { useTimeZone } from '@/state';

interface Records {
  marked: NotedAvailability[];
  notes: Note[];
}

function ClubAvailability({ name, marked, notes }: Records & { name: string }) {
  const timeZone = useTimeZone();
  // A note may be about a player who isn't marked, or who has left.
  const names = new Map([...marked, ...notes].map((row) => [row.memberId, row.name]));
  return (
    <Section title={name} detail={`${marked.length} marked`}>
      <ul className="grid gap-2">
        {[...names].map(([id, playerName]) => {
          const state = marked.find(({ memberId }) => memberId === id)?.state;
          return (
            <li key={id} className="flex flex-wrap items-center gap-2 text-sm">
              <span className="flex-1 font-semibold">{playerName}</span>
              {state && <AvailabilityPill state={state} />}
              {notes
                .filter(({ memberId }) => memberId === id)
                .map(({ noteId, note, notedByName, notedAt }) => (
                  <blockquote key={noteId} className="quote">
                    {note}
                    <footer className="mt-1 text-xs text-secondary">
                      {notedByName} · {dayAndTime(notedAt, timeZone)}
                    </footer>
                  </blockquote>
                ))}
            </li>
          );
        })}
      </ul>
    </Section>
  );
}

export function AvailabilitySheet({
  clubs,
  marked,
  notes,
  onClose,
}: Records & { clubs: Club[]; onClose: () => void }) {
  return (
    <Sheet title="Availability" detail="As marked by the captains" onClose={onClose}>
      {clubs.map(({ id, name }) => {
        const isOwn = ({ clubId }: { clubId: string }) => clubId === id;
        return (
          <ClubAvailability key={id} name={name} marked={marked.filter(isOwn)} notes={notes.filter(isOwn)} />
        );
      })}
    </Sheet>
  );
}
