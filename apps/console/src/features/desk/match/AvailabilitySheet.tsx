import { colors } from '@floodlit/client/theme';
import { REPLY_TONES } from '@floodlit/client/wording';
import { dayAndTime } from '@floodlit/league/calendar';
import type { Club } from '@floodlit/league/clubs';
import { REPLY_NAMES, type Reply } from '@floodlit/league/replies';
import type { Note, NotedAvailability } from '@floodlit/league/team';
import { AvailabilityPill } from '@/shared/football';
import { Section, Sheet } from '@/shared/ui';
import { useTimeZone } from '@/state';

interface Records {
  marked: NotedAvailability[];
  notes: Note[];
  replies: (Reply & { name: string })[];
}

function ClubAvailability({ name, marked, notes, replies }: Records & { name: string }) {
  const timeZone = useTimeZone();
  // A player who isn't marked may have replied, and one who has left may have a note.
  const names = new Map([...marked, ...replies, ...notes].map((row) => [row.memberId, row.name]));
  return (
    <Section title={name} detail={`${marked.length} marked · ${replies.length} replied`}>
      <ul className="grid gap-2">
        {[...names].map(([id, playerName]) => {
          const state = marked.find(({ memberId }) => memberId === id)?.state;
          const answer = replies.find(({ memberId }) => memberId === id)?.answer;
          return (
            <li key={id} className="flex flex-wrap items-center gap-2 text-sm">
              <span className="grow font-semibold">{playerName}</span>
              {answer && (
                <span className="text-xs font-semibold" style={{ color: colors[REPLY_TONES[answer]] }}>
                  Replied {REPLY_NAMES[answer]}
                </span>
              )}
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
  replies,
  onClose,
}: Records & { clubs: Club[]; onClose: () => void }) {
  return (
    <Sheet title="Availability" detail="The players’ replies and the captains’ marks" onClose={onClose}>
      {clubs.map(({ id, name }) => {
        const isOwn = ({ clubId }: { clubId: string }) => clubId === id;
        return (
          <ClubAvailability
            key={id}
            name={name}
            marked={marked.filter(isOwn)}
            notes={notes.filter(isOwn)}
            replies={replies.filter(isOwn)}
          />
        );
      })}
    </Sheet>
  );
}
