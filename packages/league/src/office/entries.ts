import { z } from 'zod';
import { Email, Gender, MemberStatus, Position, Role } from '../accounts';
import { Id, typedText, WebUrl, wholeNumber } from '../api';
import { Kit } from '../clubs';

/** A name on one line, spelled one way however it was typed or pasted. */
const oneLine = (label: string, maxLength: number) =>
  z
    .string(`${label} is required.`)
    .overwrite((text) => text.normalize().replace(/\s+/g, ' '))
    .regex(/^\P{Cc}*$/u, `${label} has a character that can't be shown.`)
    .pipe(typedText(label, maxLength));

export const ClubEntry = z.object({
  name: oneLine('The name', 60),
  shortName: z
    .string('The short name is required.')
    .trim()
    .toUpperCase()
    .normalize()
    .regex(/^[\p{L}\p{N}]{2,3}$/u, 'The short name must be two or three letters or digits.'),
  crestUrl: WebUrl.nullish(),
  /** Left out, a club keeps its kit, and a new club is given one. */
  kit: Kit.optional(),
});
export type ClubEntry = z.infer<typeof ClubEntry>;

const MemberFields = z.object({
  name: oneLine('The name', 80),
  email: Email,
  gender: Gender.nullable(),
  clubId: Id.nullable(),
  position: Position.nullable(),
  role: Role,
  status: MemberStatus,
  /** Left out, a member keeps their number, and a new member is given one. */
  memberNo: oneLine('The member number', 30).optional(),
  photoUrl: WebUrl.nullish(),
});
export type MemberEntry = z.infer<typeof MemberFields>;

type Standing = Pick<MemberEntry, 'role' | 'clubId' | 'gender' | 'position'>;

/** What a member's record lacks. Only an admin who doesn't play can do without these. */
export function gapsInRecord({ role, clubId, gender, position }: Standing) {
  const gaps: { field: Exclude<keyof Standing, 'role'>; message: string }[] = [];
  if (role === 'admin' && !clubId) return gaps;
  if (!gender) gaps.push({ field: 'gender', message: 'A player needs a gender.' });
  if (!clubId) gaps.push({ field: 'clubId', message: 'Everyone but an admin needs a club.' });
  if (!position) gaps.push({ field: 'position', message: 'A player needs a position.' });
  return gaps;
}

export const MemberEntry = MemberFields.superRefine((entry, issues) => {
  for (const { field, message } of gapsInRecord(entry)) {
    issues.addIssue({ code: 'custom', path: [field], message });
  }
});

export const SeasonEntry = z.object({ season: oneLine("The season's name", 30) });

const BUDGET = 'The fantasy budget must be from 1.0 to 999.9, in steps of 0.1.';

export const RulesEntry = SeasonEntry.extend({
  startersCount: wholeNumber('The number of starters', 3, 11),
  minWomenOnPitch: wholeNumber('The number of women on the pitch', 0, 11),
  periodMinutes: wholeNumber('The length of a half', 1, 60),
  fantasyBudget: z.number(BUDGET).min(1, BUDGET).max(999.9, BUDGET).multipleOf(0.1, BUDGET),
  squadSize: wholeNumber('The fantasy squad size', 1, 20),
}).refine((rules) => rules.minWomenOnPitch <= rules.startersCount, {
  path: ['minWomenOnPitch'],
  message: "The number of women on the pitch can't be above the number of starters.",
});
export type RulesEntry = z.infer<typeof RulesEntry>;
