import { z } from 'zod';
import { defineRoutes, Id, IdParams, InSeason, Instant, wholeNumber } from '../api';
import { Arena, Snapshot, Week } from '../matches';

export const SCHEDULE_LIMITS = { minClubs: 4, maxClubs: 32, times: 24, skipDates: 100, avoid: 100 };

const Day = z.iso
  .date({ error: 'Give a date such as 2027-03-04.', abort: true })
  .refine((day) => /^2[0-8]/.test(day), 'Give a date from the year 2000 to 2899.');

const TimeOfDay = z.iso.time({ precision: -1, error: 'Give a time such as 18:00.' });

const listOf = <Item extends z.ZodType>(item: Item, max: number, things: string) =>
  z.array(item).max(max, `Give at most ${max} ${things}.`);

/** Dates and times are in the league's time zone. */
export const ScheduleEntry = z
  .object({
    firstDate: Day,
    times: listOf(TimeOfDay, SCHEDULE_LIMITS.times, 'kick-off times'),
    legs: z.literal([1, 2], 'A season has one leg or two.'),
    skipDates: listOf(Day, SCHEDULE_LIMITS.skipDates, 'dates to skip').default([]),
    avoid: listOf(z.object({ clubId: Id, time: TimeOfDay }), SCHEDULE_LIMITS.avoid, 'wishes').default([]),
    /** Another seed gives another programme. */
    seed: wholeNumber('The seed', 0, 2 ** 31 - 1).default(0),
    /** A preview's `digest`. The save is refused if it would no longer do what that preview showed. */
    digest: z.string().max(64).optional(),
  })
  .superRefine(({ times, avoid }, context) => {
    for (const [index, { time }] of avoid.entries()) {
      if (times.includes(time)) continue;
      const message = 'A time to avoid must be one of the kick-off times.';
      context.addIssue({ code: 'custom', path: ['avoid', index, 'time'], message });
    }
  });
export type ScheduleEntry = z.infer<typeof ScheduleEntry>;

const Slot = z.object({ scheduledKickoff: Instant, arena: Arena });

const PlannedMatch = Slot.extend({ id: Id, week: Week, homeId: Id, awayId: Id });
export type PlannedMatch = z.infer<typeof PlannedMatch>;

const Schedule = z.object({
  matches: z.array(PlannedMatch),
  /** The season's fixtures that saving deletes. */
  replaced: z.array(PlannedMatch),
  digest: z.string(),
});
export type Schedule = z.infer<typeof Schedule>;

const onMatch = { method: 'PUT', access: 'admin', params: IdParams, answer: Snapshot } as const;

// A swap names the state that it leads to, so that sending it twice doesn't swap back.
export const scheduleRoutes = defineRoutes({
  generate: {
    method: 'POST',
    path: '/admin/schedule',
    access: 'admin',
    summary: 'Generate all the fixtures of a season in which nothing has been played',
    // Strict, so that a misspelt `preview` can't save.
    query: z.strictObject({ ...InSeason.shape, preview: z.union([z.boolean(), z.stringbool()]).optional() }),
    body: ScheduleEntry,
    answer: Schedule,
  },
  setHome: {
    ...onMatch,
    path: '/admin/matches/:id/home',
    summary: "Say which of an unplayed match's clubs is at home",
    body: z.object({ homeId: Id }),
  },
  swapSlots: {
    ...onMatch,
    path: '/admin/matches/:id/slot',
    summary: "Take another unplayed match's time and arena, and give it this one's",
    body: Slot.extend({ otherId: Id }),
  },
});
