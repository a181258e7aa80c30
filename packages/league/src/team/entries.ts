import { z } from 'zod';
import { Position } from '../accounts';
import { Id, Instant, typedText, wholeNumber } from '../api';
import { Minute } from '../matches';
import { AvailabilityState, Decision } from './records';

export const MAX_NOTE_LENGTH = 500;
const MAX_PLAYERS = 200;

const playerList = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(MAX_PLAYERS, `Name at most ${MAX_PLAYERS} players.`);

const isBlank = (text: unknown) => text === null || (typeof text === 'string' && text.trim() === '');

const optionalText = (label: string) =>
  z
    .preprocess(
      (text: string | null | undefined) => (isBlank(text) ? undefined : text),
      typedText(label, MAX_NOTE_LENGTH).optional(),
    )
    .optional();

export const AvailabilitySave = z.object({
  /** Only what the author touched. */
  players: playerList(
    z
      .object({
        memberId: Id,
        state: AvailabilityState.optional(),
        /** The state that the author saw, or null for none. If that has changed, the newer one stays. */
        seen: AvailabilityState.nullish(),
        /** The state is the player's reply, filled in. It never replaces a captain's own mark. */
        isFromReply: z.boolean().optional(),
        /** Is added to the player's notes. */
        note: optionalText('A note'),
      })
      .refine(({ state, note }) => state ?? note, 'Give each player a state or a note.'),
  ).refine(
    (rows) => new Set(rows.map(({ memberId }) => memberId)).size === rows.length,
    'Name each player once.',
  ),
  /** Made by the caller. A save whose id is known changes nothing. */
  writeId: Id.optional(),
  /** When Save was tapped. A save that arrives late leaves alone whatever was changed after this. */
  savedAt: Instant.optional(),
});
export type AvailabilitySave = z.infer<typeof AvailabilitySave>;

export const Selection = z.object({
  /** In the order of the pitch's slots: the goalkeeper, then each line from left to right. */
  starters: playerList(Id),
  bench: playerList(Id),
  /** Of the lineup that this one replaces. */
  version: z.int().nullish(),
});
export type Selection = z.infer<typeof Selection>;

/** The admin's word on who played. `positions` corrects, by player id, the position that each had at kick-off. */
export const LineupCorrection = Selection.extend({ positions: z.record(Id, Position).optional() });
export type LineupCorrection = z.infer<typeof LineupCorrection>;

export const Swap = z.object({ offId: Id, onId: Id, minute: Minute.optional() });
export type Swap = z.infer<typeof Swap>;

export const DisputeReason = z.object({ reason: typedText('A reason', MAX_NOTE_LENGTH) });

export const ResultNote = z.object({ reason: typedText('A note', MAX_NOTE_LENGTH) });

export const Verdict = z
  .object({
    decision: Decision,
    /** With a confirmation, it is a private note to the admin. */
    reason: optionalText('A reason'),
    homeGoals: wholeNumber('The home score', 0, 999),
    awayGoals: wholeNumber('The away score', 0, 999),
  })
  .refine(({ decision, reason }) => decision === 'confirmed' || reason, 'A dispute needs a reason.');
export type Verdict = z.infer<typeof Verdict>;
