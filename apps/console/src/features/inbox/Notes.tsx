import { useAction } from '@floodlit/hooks/writes';
import { IDS_PER_REQUEST } from '@floodlit/league/api';
import { dayAndTime } from '@floodlit/league/calendar';
import { opponentOf } from '@floodlit/league/matches';
import { inboxRoutes, type PrivateNote } from '@floodlit/league/team';
import { chunk, partition } from 'es-toolkit';
import { IoCheckmarkDone } from 'react-icons/io5';
import { Link } from 'wouter';
import { AvailabilityPill, Crest } from '@/shared/football';
import { Button, buttonLook, Paged, Pill, SaveStatus, Section, TwoLines } from '@/shared/ui';
import { save, useClubs, useTimeZone } from '@/state';

export function Notes({ notes }: { notes: PrivateNote[] }) {
  const { clubOf } = useClubs();
  const timeZone = useTimeZone();
  const [read, unread] = partition(notes, ({ readAt }) => readAt !== null);
  const marking = useAction(async () => {
    for (const batch of chunk(unread, IDS_PER_REQUEST))
      await save(inboxRoutes.markNotesRead, { body: { noteIds: batch.map(({ noteId }) => noteId) } });
  });
  if (notes.length === 0) return null;
  return (
    <Section title="Private notes" detail="Only admins see these">
      {unread.length > 0 && (
        <Button
          small
          kind="secondary"
          icon={IoCheckmarkDone}
          busy={marking.busy}
          onClick={() => marking.run()}
        >
          Mark {unread.length} as read
        </Button>
      )}
      <SaveStatus {...marking} />
      <Paged items={[...unread, ...read]} step={10}>
        {({ noteId, match, clubId, name, state, note, notedAt, notedByName, readAt }) => (
          <li key={noteId} className="flex flex-wrap items-center gap-x-3 gap-y-2 p-4">
            <Crest club={clubOf(clubId)} size={40} />
            <TwoLines
              title={name ?? 'About the result'}
              detail={`${clubOf(clubId).name} · week ${match.week} v ${clubOf(opponentOf(match, clubId)).shortName}`}
            />
            {!readAt && <Pill tone="lime">Unread</Pill>}
            <blockquote className="quote">{note}</blockquote>
            <p className="flex-1 text-xs text-secondary">
              {notedByName} · {dayAndTime(notedAt, timeZone)}
            </p>
            {state && <AvailabilityPill state={state} />}
            {name === null && (
              <Link href={`/matches/${match.id}`} className={buttonLook('secondary', true)}>
                Open match
              </Link>
            )}
          </li>
        )}
      </Paged>
    </Section>
  );
}
