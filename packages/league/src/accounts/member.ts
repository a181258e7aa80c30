import { z } from 'zod';
import { Id } from '../api';

export const Gender = z.enum(['M', 'F']);
export type Gender = z.infer<typeof Gender>;

export const Position = z.enum(['GK', 'DEF', 'MID', 'FWD']);
export type Position = z.infer<typeof Position>;

/** A captain or vice-captain who is also an admin reads as the former: `grants` has the rest. */
export const Role = z.enum(['member', 'captain', 'vice', 'admin']);
export type Role = z.infer<typeof Role>;

export const ClubRole = Role.exclude(['admin']);
export type ClubRole = z.infer<typeof ClubRole>;

export const Grants = z.object({ admin: z.boolean(), scorer: z.boolean() });
export type Grants = z.infer<typeof Grants>;

export const MemberStatus = z.enum(['pending', 'approved', 'rejected']);
export type MemberStatus = z.infer<typeof MemberStatus>;

/** What an erased member's matches call them. */
export const FORMER_MEMBER = 'Former member';

/** What members may see of each other. */
export const Player = z.object({
  id: Id,
  name: z.string(),
  gender: Gender,
  clubId: Id,
  position: Position,
  role: Role,
  shirtNumber: z.int().nullable().default(null),
  photoUrl: z.string().nullable(),
  /** Set where a record names someone who is no longer in this club's squad. */
  hasLeft: z.boolean().optional(),
  /** In a match and in fantasy, what to show for a surname that a clubmate shares. */
  distinctName: z.string().optional(),
});
export type Player = z.infer<typeof Player>;

/** A whole record, for its owner and the admin. Someone who isn't registered for the season has no club. */
export const Member = Player.omit({ hasLeft: true, distinctName: true }).extend({
  gender: Gender.nullable(),
  clubId: Id.nullable(),
  position: Position.nullable(),
  authId: z.string(),
  email: z.string(),
  status: MemberStatus,
  memberNo: z.string(),
  /** For a former player, the last season that they were registered for. */
  season: z.string(),
  /** A former player's last club. */
  formerClubId: Id.nullable().default(null),
  grants: Grants.default({ admin: false, scorer: false }),
});
export type Member = z.infer<typeof Member>;

export const clubRoleOf = ({ role }: Member): ClubRole => (role === 'admin' ? 'member' : role);
