import { useAction } from '@floodlit/hooks/writes';
import {
  eventRoutes,
  RSVP_NAMES,
  RsvpAnswer,
  rsvpOf,
  rsvpProblem,
  type LeagueEvent,
} from '@floodlit/league/events';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Callout, Text } from '@/shared/ui';
import { ChoiceChip } from '@/shared/ui/ChoiceChip';
import { queueWrite, serverNow } from '@/state';
import { RSVP_TONES, useOwnAnswer } from './answers';
import { EventSummary } from './EventSummary';
import { Places } from './Places';

function Rsvp({ event }: { event: LeagueEvent }) {
  const { id, title } = event;
  const { chosen, unsent } = useOwnAnswer(event);
  const problemWith = (answer: RsvpAnswer) => rsvpProblem(event, answer, serverNow());
  const [blocked, setBlocked] = useState<RsvpAnswer>();

  // A locked answer can still be tapped, to learn why it is locked.
  const rsvp = useAction(async (answer: RsvpAnswer) => {
    const problem = problemWith(answer);
    setBlocked(problem ? answer : undefined);
    // Only a repeat of an unsent answer is skipped. A saved one goes again, to outrank one waiting on another phone.
    if (problem || (unsent?.state !== 'saved' && answer === unsent?.body.answer)) return;
    await queueWrite(
      eventRoutes.rsvp,
      { params: { id }, body: rsvpOf(event, unsent?.body, answer, serverNow()) },
      { label: `RSVP to ${title}`, refreshes: eventRoutes.list.follows, replaces: true, form: '/events' },
    );
  });
  const failure = rsvp.failure ?? (blocked && problemWith(blocked)?.message);

  return (
    <>
      <View role="radiogroup" aria-label={`Your answer to ${title}`} className="flex-row flex-wrap gap-2">
        {RsvpAnswer.options.map((answer) => (
          <ChoiceChip
            key={answer}
            label={RSVP_NAMES[answer]}
            tone={RSVP_TONES[answer]}
            icon={answer === chosen ? 'checkmark' : problemWith(answer) ? 'lock-closed' : undefined}
            selected={answer === chosen}
            onPress={() => rsvp.run(answer)}
            className="min-w-[27%] grow"
          />
        ))}
      </View>
      {failure && <Callout message={failure} />}
      {unsent?.progress && <Callout tone="yellow" icon="time-outline" message={unsent.progress} />}
    </>
  );
}

/** The places are the server's count: an unsent Going holds none. */
export function EventCard({ event, now }: { event: LeagueEvent; now: number }) {
  return (
    <Card testID="event-card" className="gap-3 p-4">
      <EventSummary event={event} now={now} />
      {event.isCancelled ? (
        <Text variant="label" tone="secondary">
          The league has called this event off.
        </Text>
      ) : (
        <>
          <Places event={event} />
          <Rsvp event={event} />
        </>
      )}
    </Card>
  );
}
