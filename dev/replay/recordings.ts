import { readFile, stat } from 'node:fs/promises';
import { typedText, wholeNumber } from '@floodlit/league/api';
import { EventKind, Minute } from '@floodlit/league/matches';
import { z } from 'zod';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
/** The sample league has 23 weeks of eight fixtures left. */
const MAX_MATCHES = 184;
const PROBLEMS_SHOWN = 10;

const RecordedEvent = z.object({
  half: z.literal([1, 2], 'The half must be 1 or 2.'),
  minute: Minute,
  type: z.enum(EventKind.options, `The type must be one of ${EventKind.options.join(', ')}.`),
  /** The side credited with a goal, or the side booked. */
  side: z.enum(['home', 'away'], 'The side must be home or away.'),
  /** For an own goal, a shirt of the other side. */
  shirt: wholeNumber('The shirt', 0, 999),
});

const Recording = z
  .object({
    home: typedText('home', 80),
    away: typedText('away', 80),
    homeGoals: wholeNumber('homeGoals', 0, 200),
    awayGoals: wholeNumber('awayGoals', 0, 200),
    halftimeMinute: wholeNumber('halftimeMinute', 1, 75),
    events: z.array(RecordedEvent, 'events must be a list.'),
  })
  .superRefine(({ events, halftimeMinute }, context) => {
    for (const [index, { half, minute }] of events.entries()) {
      const refuse = (message: string) =>
        context.addIssue({ code: 'custom', path: ['events', index], message });
      const previous = events[index - 1];
      if (previous && (minute < previous.minute || half < previous.half)) {
        refuse('Events must be listed earliest first.');
      } else if (half !== (minute > halftimeMinute ? 2 : 1)) {
        refuse(`Minute ${minute} is not in half ${half}, since half-time is at ${halftimeMinute}.`);
      }
    }
  });
export type Recording = z.infer<typeof Recording>;

const Recordings = z
  .array(Recording, 'The file must hold a list of matches.')
  .min(1, 'The file has no matches.')
  .max(MAX_MATCHES, `The sample league has fixtures for at most ${MAX_MATCHES} matches.`);

function describe({ path: [match, , event], message }: z.core.$ZodIssue) {
  if (typeof match !== 'number') return message;
  return `Match ${match + 1}${typeof event === 'number' ? `, event ${event + 1}` : ''}: ${message}`;
}

async function readJson(file: string): Promise<unknown> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Error(`There is no file at ${file}.`);
  if (found.size > MAX_FILE_BYTES) throw new Error(`${file} is over 5 MB, far more than a season's matches.`);
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${file} is not JSON in UTF-8. ${String(cause)}`, { cause });
  }
}

/** Reads a file of recorded matches, or throws an error that says where it is wrong. */
export async function readRecordings(file: string) {
  const { data, error } = Recordings.safeParse(await readJson(file));
  if (data) return data;
  const problems = error.issues.slice(0, PROBLEMS_SHOWN).map(describe);
  if (error.issues.length > PROBLEMS_SHOWN)
    problems.push(`… and ${error.issues.length - PROBLEMS_SHOWN} more.`);
  throw new Error([`${file} can't be replayed.`, ...problems].join('\n  '));
}
