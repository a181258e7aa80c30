import {
  EVENT_THEME_NAMES,
  EventDetails,
  eventRoutes,
  RSVP_NAMES,
  RsvpAnswer,
  type LeagueEvent,
} from '@floodlit/league/events';
import { exportRoutes } from '@floodlit/league/exports';
import { useRef } from 'react';
import { IoLocationOutline, IoPeopleOutline, IoTicketOutline } from 'react-icons/io5';
import type { z } from 'zod';
import {
  ChoiceField,
  EditSheet,
  NumberField,
  TextField,
  TimeField,
  typedNumber,
  useLeagueTime,
  useRecordId,
} from '@/shared/forms';
import { Button, ConfirmSheet, counted, Loaded, Section, Sheet } from '@/shared/ui';
import { DownloadButton } from '@/features/export';
import { api, feed, save, useRead } from '@/state';

interface Props {
  event: LeagueEvent;
  onClose: () => void;
}

export function EventSheet({
  event,
  onCancel,
  onClose,
}: {
  event?: LeagueEvent;
  onCancel?: () => void;
  onClose: () => void;
}) {
  const id = useRecordId(event);
  const { toText, toInstant } = useLeagueTime();
  const acceptedStart = useRef(event?.startsAt);

  function submit(body: z.infer<typeof EventDetails>) {
    if (body.startsAt !== acceptedStart.current && Date.parse(body.startsAt) < feed.clock.now()) {
      acceptedStart.current = body.startsAt;
      throw new Error(
        'Is the date right? It has passed, so members won’t see this event. Change it, or save again to keep it.',
      );
    }
    return save(eventRoutes.save, { params: { id }, body }, body.title);
  }

  return (
    <EditSheet
      title={event ? 'Edit event' : 'Add an event'}
      action="Save event"
      done="Event saved"
      schema={EventDetails}
      record={event}
      watched={['type', 'title', 'startsAt', 'venue', 'capacity']}
      reload={async () => (await api.call(eventRoutes.all)).events.find((each) => each.id === id)}
      toValues={(stored) => ({
        type: stored?.type ?? 'networking',
        title: stored?.title ?? '',
        startsAt: stored ? toText(stored.startsAt) : '',
        venue: stored?.venue ?? '',
        capacity: String(stored?.capacity ?? ''),
      })}
      read={(typed, stored) => ({
        ...typed,
        startsAt: toInstant(typed.startsAt, stored?.startsAt),
        capacity: typed.capacity.trim() ? typedNumber(typed.capacity) : null,
      })}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField name="type" label="Type" options={EVENT_THEME_NAMES} />
      <TextField name="title" label="Title" icon={IoTicketOutline} />
      <TimeField name="startsAt" label="Starts" />
      <TextField name="venue" label="Venue" icon={IoLocationOutline} />
      <NumberField
        name="capacity"
        label="Capacity"
        icon={IoPeopleOutline}
        hint="Leave it empty if there is room for everyone."
      />
      {onCancel && (
        <Button small kind="danger" onClick={onCancel}>
          Call off this event
        </Button>
      )}
    </EditSheet>
  );
}

export function CancelEventSheet({ event, onClose }: Props) {
  return (
    <ConfirmSheet
      title="Call off this event?"
      detail={event.title}
      action="Call it off"
      done="Event cancelled"
      onConfirm={() => save(eventRoutes.cancel, { params: { id: event.id } }, `Cancelling ${event.title}`)}
      onClose={onClose}
    >
      Members who meant to come will see that it is cancelled. This can’t be undone.
    </ConfirmSheet>
  );
}

export function GuestsSheet({ event, onClose }: Props) {
  return (
    <Sheet
      title="Who’s coming"
      detail={event.title}
      footer={
        <DownloadButton
          fileName={`guests ${event.title}`}
          read={() => api.call(exportRoutes.guests, { params: { id: event.id } })}
        >
          Download the list
        </DownloadButton>
      }
      onClose={onClose}
    >
      <Loaded answer={useRead(eventRoutes.guests, { params: { id: event.id } })}>
        {({ rsvps }) =>
          RsvpAnswer.options.map((answer) => {
            const guests = rsvps.filter((rsvp) => rsvp.answer === answer);
            return (
              <Section key={answer} title={RSVP_NAMES[answer]} detail={counted(guests.length, 'member')}>
                <ul className="name-grid gap-x-3 gap-y-1.5 text-sm empty:hidden">
                  {guests.map(({ memberId, name }) => (
                    <li key={memberId}>{name}</li>
                  ))}
                </ul>
              </Section>
            );
          })
        }
      </Loaded>
    </Sheet>
  );
}
