import type { Entry } from './entries';
import { timeOfSequence } from './sequences';

const REFRESH_SECONDS = 60 * 60;
const ALARM_SECONDS = 10 * 60;

/** RFC 5545 has no way to write a control character, but for a tab or a line break. */
const printable = (text: string) => text.replace(/[^\P{Cc}\t\r\n]/gu, ' ');

interface Feed {
  name: string;
  /** What links start with. */
  origin: string;
  entries: (Entry & { sequence: number })[];
}

/** The same feed always gives the same bytes. Times are in UTC, which every calendar shows in its own zone. */
export async function writeCalendar({ name, origin, entries }: Feed) {
  const { ICalCalendar, ICalAlarmType, ICalEventStatus, escape } = await import('ical-generator');
  const calendar = new ICalCalendar({
    prodId: { company: 'Floodlit', product: 'Floodlit' },
    // The library escapes an event's text, but not this.
    name: escape(name, false),
    ttl: REFRESH_SECONDS,
    events: entries.map((entry) => {
      const url = `${origin}/app${entry.path}`;
      const changedAt = timeOfSequence(entry.sequence);
      return {
        id: entry.id,
        sequence: entry.sequence,
        stamp: changedAt,
        lastModified: changedAt,
        start: entry.startsAt,
        end: entry.endsAt,
        summary: printable(entry.title),
        location: printable(entry.place),
        // Some calendars show no URL, so the link is here too.
        description: printable([...entry.details, url].join('\n')),
        url,
        status: entry.isOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
        alarms: entry.hasAlarm ? [{ type: ICalAlarmType.display, triggerBefore: ALARM_SECONDS }] : [],
      };
    }),
  });
  // The library leaves out the last line's ending.
  return Buffer.from(`${calendar.toString()}\r\n`);
}
