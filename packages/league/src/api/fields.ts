import { z } from 'zod';

export const MAX_BODY_BYTES = 64 * 1024;

/** A longer list of ids is sent in parts, since a body has room for about 1,600. */
export const IDS_PER_REQUEST = 1_000;

// PostgreSQL answers in lower case, and ids are compared as strings.
export const Id = z.uuid('Expected an id (a UUID)').toLowerCase();

export const IdParams = z.object({ id: Id });

/** The query that names a season. Without it, a call is about the current one. */
export const InSeason = z.object({ season: Id.optional() });

/**
 * The fields of a record as its form showed them. The save is refused with `changed_meanwhile` if one of them
 * now has a value that the author neither saw nor sent.
 */
export const Seen = z.record(z.string(), z.unknown()).optional();
export type Seen = z.infer<typeof Seen>;

export const Instant = z.iso
  .datetime({ offset: true, error: 'Give a date and time such as 2026-10-22T19:00:00Z.', abort: true })
  // Judged in UTC, as it is stored, so that whatever is accepted can be read back.
  .refine(
    (text) => /^2\d{3}-/.test(text.endsWith('Z') ? text : new Date(text).toISOString()),
    'Give a date from the year 2000 to 2999.',
  );

export const WebUrl = z
  .url({ protocol: /^https?$/, normalize: true, error: 'Give a link that starts with http:// or https://.' })
  .max(2000, 'A link can have at most 2,000 characters.');

/** An uploaded picture's address is a path on the league's server. */
export const isUploaded = (url: string | null | undefined) =>
  /^\/(pictures|photos)\/[\da-f-]{36}$/.test(url ?? '');

/** A link to a picture. An upload's path, sent back as it was read, leaves the record's picture as it is. */
export const PictureLink = z
  .string()
  .nullish()
  .transform((url) => (isUploaded(url) ? undefined : url))
  .pipe(WebUrl.nullish())
  .optional();

/** Text that a person types. PostgreSQL can store neither NUL nor half a surrogate pair. */
export const typedText = (label: string, maxLength: number) =>
  z
    .string(`${label} is required.`)
    .trim()
    .min(1, `${label} is required.`)
    .max(maxLength, `${label} can have at most ${maxLength} characters.`)
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text), `${label} has a character that can't be stored.`);

/** A name on one line, spelled one way however it was typed or pasted. */
export const oneLine = (label: string, maxLength: number) =>
  z
    .string(`${label} is required.`)
    .overwrite((text) => text.normalize().replace(/\s+/g, ' '))
    .regex(/^\P{Cc}*$/u, `${label} has a character that can't be shown.`)
    .pipe(typedText(label, maxLength));

export const wholeNumber = (label: string, min: number, max: number) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const Done = z.object({ ok: z.literal(true) });

/** Every refusal has this shape, and its message is fit to show a member. */
export const ErrorAnswer = z.object({ code: z.string(), message: z.string() });
export type ErrorAnswer = z.infer<typeof ErrorAnswer>;

/** A rule that a change would break. The server refuses with it, and a form shows it before sending. */
export type Problem = ErrorAnswer;
