import { z } from 'zod';
import { Email, Gender, MemberStatus, Position, Role } from '../accounts';
import { Id, oneLine, PictureLink, Seen, wholeNumber } from '../api';
import { MAX_BAN } from '../bans';
import { Kit } from '../clubs';
import { Scoring } from '../seasons';

export const ClubEntry = z.object({
  name: oneLine('The name', 60),
  shortName: z
    .string('The short name is required.')
    .trim()
    .toUpperCase()
    .normalize()
    .regex(/^[\p{L}\p{N}]{2,3}$/u, 'The short name must be two or three letters or digits.'),
  crestUrl: PictureLink,
  /** Left out, a club keeps its kit, and a new club is given one. */
  kit: Kit.optional(),
  seen: Seen,
});
export type ClubEntry = z.infer<typeof ClubEntry>;

export const ShirtNumber = wholeNumber('The shirt number', 1, 99);

const MemberFields = z.object({
  name: oneLine('The name', 80),
  email: Email,
  gender: Gender.nullable(),
  /** Null ends the member's registration for the season. */
  clubId: Id.nullable(),
  position: Position.nullable(),
  /** Left out, a member keeps their shirt number, unless a new clubmate wears it. */
  shirtNumber: ShirtNumber.nullish(),
  /** A change to `admin` gives that grant and leaves the club role; a change from it to `member` takes it away. */
  role: Role,
  status: MemberStatus,
  /** Left out, a member keeps their number, and a new member is given one. */
  memberNo: oneLine('The member number', 30).optional(),
  photoUrl: PictureLink,
  seen: Seen,
});
export type MemberEntry = z.infer<typeof MemberFields>;

/** The fields that a member with a club must have, and lacks. */
export function gapsInRecord({
  clubId,
  gender,
  position,
}: Pick<MemberEntry, 'clubId' | 'gender' | 'position'>) {
  const gaps: { field: 'gender' | 'position'; message: string }[] = [];
  if (!clubId) return gaps;
  if (!gender) gaps.push({ field: 'gender', message: 'A player needs a gender.' });
  if (!position) gaps.push({ field: 'position', message: 'A player needs a position.' });
  return gaps;
}

export const MemberEntry = MemberFields.superRefine((entry, issues) => {
  for (const { field, message } of gapsInRecord(entry)) {
    issues.addIssue({ code: 'custom', path: [field], message });
  }
});

export const AdjustmentEntry = z.object({
  clubId: Id,
  points: wholeNumber('The points', -99, 99).refine((points) => points !== 0, "The points can't be 0."),
  /** Every member can read it. */
  reason: oneLine('A reason', 200),
  seen: Seen,
});
export type AdjustmentEntry = z.infer<typeof AdjustmentEntry>;

const SeasonName = z.object({ season: oneLine("The season's name", 30) });

/** Each comes back as they were in their last season. A member whose club doesn't return can't. */
export const Returning = z.object({ clubIds: z.array(Id), memberIds: z.array(Id) });
export type Returning = z.infer<typeof Returning>;

/** Left out, the lists are the current season's clubs that haven't withdrawn, and their members. */
export const SeasonEntry = SeasonName.extend({ ...Returning.partial().shape, draft: z.boolean().optional() });
export type SeasonEntry = z.infer<typeof SeasonEntry>;

const BUDGET = 'The fantasy budget must be from 1.0 to 999.9, in steps of 0.1.';

export const RulesEntry = SeasonName.extend({
  startersCount: wholeNumber('The number of starters', 3, 11),
  minWomenOnPitch: wholeNumber('The number of women on the pitch', 0, 11),
  periodMinutes: wholeNumber('The length of a half', 1, 60),
  fantasyBudget: z.number(BUDGET).min(1, BUDGET).max(999.9, BUDGET).multipleOf(0.1, BUDGET),
  squadSize: wholeNumber('The fantasy squad size', 1, 20),
  /** Left out, the season keeps its values for these three. */
  scoring: Scoring.optional(),
  sendingOffBan: wholeNumber('The ban for a sending-off', 0, MAX_BAN).optional(),
  yellowsPerBan: wholeNumber('The number of yellow cards', 0, 99).optional(),
  seen: Seen,
}).refine((rules) => rules.minWomenOnPitch <= rules.startersCount, {
  path: ['minWomenOnPitch'],
  message: "The number of women on the pitch can't be above the number of starters.",
});
export type RulesEntry = z.infer<typeof RulesEntry>;
