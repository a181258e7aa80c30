import { dayAndTime } from '@floodlit/league/calendar';
import { inboxRoutes } from '@floodlit/league/team';
import { Section, TwoLines } from '@/shared/ui';
import { useClubs, useRead, useTimeZone } from '@/state';

/** What the captains wrote on confirming the score. */
export function ResultNotes({ id }: { id: string }) {
  const { clubOf } = useClubs();
  const timeZone = useTimeZone();
  const { data } = useRead(inboxRoutes.availability, { params: { id } });
  const notes = data?.notes.filter(({ memberId }) => memberId === null) ?? [];
  if (notes.length === 0) return null;
  return (
    <Section title="Notes on the result" detail="Only admins see these">
      <ul className="rows">
        {notes.map(({ noteId, clubId, note, notedByName, notedAt }) => (
          <li key={noteId} className="flex flex-wrap gap-2 p-4">
            <TwoLines
              title={clubOf(clubId).name}
              detail={`${notedByName} · ${dayAndTime(notedAt, timeZone)}`}
            />
            <blockquote className="quote">{note}</blockquote>
          </li>
        ))}
      </ul>
    </Section>
  );
}
