import { GB } from 'chrono-node/en';
import { uniq } from 'es-toolkit';
import { lookedUp } from './cells';
import { statedParts } from './dates';
import { quoted, type Findings } from './findings';

/** Few matches start before this hour of the morning. */
const EARLIEST_HOUR = 8;

function readTime(text: string) {
  // A number alone may be anything.
  const [hour, minute] = (/^\d+\D/.test(text) && statedParts(GB, `at ${text}`, ['hour', 'minute'])) || [];
  if (!hour) return undefined;
  /** Neither am, pm nor a leading zero says which half of the day it is in. */
  const isBare = /^[1-9][\d.:]+$/.test(text) && Number(hour) < 12;
  return { text, hour: Number(hour), minute, isBare };
}

export const TimeCell = lookedUp(readTime, 'Write a time such as 19:30 or 7:30 pm.');

type Timed = { row: number; time: NonNullable<ReturnType<typeof readTime>> };

/** Gives each entry its `clock`, as `19:30`. A bare 7:30 that may well be in the evening is a question. */
export function withClocks<Entry extends Timed>(entries: Entry[], findings: Findings) {
  const times = entries.map(({ time }) => time);
  const isTooEarly = ({ isBare, hour }: Timed['time']) => isBare && hour < EARLIEST_HOUR;
  const isTwelveHour = times.some((time) => isTooEarly(time) || /p/i.test(time.text));
  const usualHours = uniq(
    times.flatMap((time) => (isTooEarly(time) ? time.hour + 12 : time.isBare ? [] : time.hour)),
  );
  const hoursFromUsual = (hour: number) => Math.min(...usualHours.map((usual) => Math.abs(usual - hour)));

  return entries.flatMap((entry) => {
    const { row, time } = entry;
    const { text, hour, minute, isBare } = time;
    const [asWritten, later] = [hour, hour + 12].map((each) => `${String(each).padStart(2, '0')}:${minute}`);
    const mayBeLater =
      isBare && (hour < 10 || isTwelveHour) && hoursFromUsual(hour + 12) < hoursFromUsual(hour);
    if (!isTooEarly(time) && !mayBeLater) return { ...entry, clock: asWritten };
    const half = findings.ask(
      {
        id: `bareTimes:${asWritten}`,
        title: `When is ${text}?`,
        detail: 'Your answer goes for every row that has it.',
        options: [
          { value: 'pm', label: `After noon: ${later}` },
          { value: 'am', label: `Before noon: ${asWritten}` },
        ],
      },
      { row, column: 'time', cause: `${quoted(text)} may be ${asWritten} or ${later}. Write one of those.` },
    );
    return half ? { ...entry, clock: half === 'pm' ? later : asWritten } : [];
  });
}
