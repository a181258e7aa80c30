import { TZDate } from '@date-fns/tz';
import { insertMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { events, rsvps } from '@floodlit/server/features/events/tables';
import { addWeeks } from 'date-fns/addWeeks';
import { nextDay } from 'date-fns/nextDay';
import { set } from 'date-fns/set';
import { createChance, sampleId } from '../chance';
import type { SampleLeague } from '../league';

const TUESDAY_EVENING = { day: 2, hours: 18, minutes: 30 } as const;
const SATURDAY_MORNING = { day: 6, hours: 10, minutes: 0 } as const;

const PLANS = [
  {
    type: 'networking',
    title: 'Members’ mixer',
    venue: 'Arena A clubhouse',
    capacity: 60,
    going: 42,
    weeksAhead: 0,
    slot: TUESDAY_EVENING,
  },
  {
    type: 'csr',
    title: 'Junior coaching morning',
    venue: 'Arena B',
    capacity: 24,
    going: 24,
    weeksAhead: 1,
    slot: SATURDAY_MORNING,
  },
  {
    type: 'csr',
    title: 'Boot and kit collection',
    venue: 'Elm Park community hall',
    capacity: null,
    going: 11,
    weeksAhead: 2,
    slot: SATURDAY_MORNING,
  },
  {
    type: 'networking',
    title: 'Careers in sport: a panel',
    venue: 'The Gasworks, upstairs',
    capacity: 30,
    going: 29,
    weeksAhead: 4,
    slot: TUESDAY_EVENING,
  },
] as const;

/** One is full and one has a single place left. No test login has answered any. */
export default async function seedEvents(db: Database, { now, timeZone, players, accounts }: SampleLeague) {
  const others = players.filter((player) => !Object.values(accounts).includes(player));
  for (const { going, weeksAhead, slot, ...event } of PLANS) {
    const id = sampleId('event', event.title);
    const day = addWeeks(nextDay(new TZDate(now, timeZone), slot.day), weeksAhead);
    const startsAt = set(day, { ...slot, seconds: 0, milliseconds: 0 }).toISOString();
    const guests = createChance(event.title).shuffle(others).slice(0, going);
    await db.insert(events).values({ ...event, id, startsAt });
    await insertMany(
      db,
      rsvps,
      guests.map((guest) => ({ eventId: id, memberId: guest.id, answer: 'going' as const })),
    );
  }
}
