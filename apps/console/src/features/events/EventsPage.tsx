import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import {
  EVENT_THEME_NAMES,
  eventRoutes,
  isFull,
  phaseOfEvent,
  type LeagueEvent,
} from '@floodlit/league/events';
import { groupBy } from 'es-toolkit';
import { IoTicketOutline } from 'react-icons/io5';
import { Button, counted, Empty, Loaded, Paged, Pill, RecordsPage, Section, useSheets } from '@/shared/ui';
import { feed, useRead, useTimeZone } from '@/state';
import { CancelEventSheet, EventSheet, GuestsSheet } from './eventSheets';

function Summary({ event }: { event: LeagueEvent }) {
  const timeZone = useTimeZone();
  const day = (pattern: string) => dayLabel(event.startsAt, timeZone, pattern);
  return (
    <>
      <p className="grid min-w-14 justify-items-center self-start rounded-xl bg-raised py-2 text-xs">
        <span className="font-bold uppercase text-lime">{day('MMM')}</span>
        <span className="text-2xl/7 font-extrabold">{day('d')}</span>
        <span className="text-secondary">{day('yyyy')}</span>
      </p>
      <div className="grid flex-1 gap-1">
        <div className="flex flex-wrap gap-1.5">
          <Pill tone={event.type === 'csr' ? 'green' : 'cyan'}>{EVENT_THEME_NAMES[event.type]}</Pill>
          {event.isCancelled ? (
            <Pill tone="redText">Cancelled</Pill>
          ) : (
            isFull(event) && <Pill tone="redText">Full</Pill>
          )}
        </div>
        <h3 className="font-bold leading-snug">{event.title}</h3>
        <p className="text-sm text-secondary">
          {day('EEE')} {timeLabel(event.startsAt, timeZone)} · {event.venue}
        </p>
      </div>
    </>
  );
}

export function EventsPage() {
  const { sheet, open } = useSheets();
  const answer = useRead(eventRoutes.all);
  const add = () => open(EventSheet, {});

  const list = (title: string, events: LeagueEvent[]) =>
    events.length > 0 && (
      <Section title={title}>
        <Paged items={events} step={20}>
          {(event) => (
            <li key={event.id} className="flex flex-wrap items-center gap-3 p-4">
              <Summary event={event} />
              <div className="flex w-full gap-2 sm:w-64">
                <Button
                  small
                  kind="secondary"
                  className="flex-[2]"
                  onClick={() => open(GuestsSheet, { event })}
                >
                  {event.going}
                  {event.capacity !== null && ` of ${event.capacity}`} going
                </Button>
                {!event.isCancelled && (
                  <Button
                    small
                    kind="secondary"
                    className="flex-1"
                    aria-label={`Edit ${event.title}`}
                    onClick={() =>
                      open(EventSheet, { event, onCancel: () => open(CancelEventSheet, { event }) })
                    }
                  >
                    Edit
                  </Button>
                )}
              </div>
            </li>
          )}
        </Paged>
      </Section>
    );

  return (
    <RecordsPage
      allSeasons
      title="Events"
      detail={answer.data && counted(answer.data.events.length, 'event')}
      add={{ label: 'Add an event', onClick: add }}
    >
      <Loaded answer={answer}>
        {({ events }) => {
          const {
            started = [],
            upcoming = [],
            past = [],
          } = groupBy(events, (event) => phaseOfEvent(event, feed.clock.now()));
          return (
            <>
              {list('Started', started)}
              {list('Upcoming', upcoming) || (
                <Empty
                  icon={IoTicketOutline}
                  title="No events scheduled"
                  action={<Button onClick={add}>Plan an event</Button>}
                >
                  Members see networking evenings and CSR activities in the app, and answer there.
                </Empty>
              )}
              {list('Past', past.reverse())}
            </>
          );
        }}
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}
