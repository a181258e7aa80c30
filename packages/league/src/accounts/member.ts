import { z } from 'zod';
import { Id } from '../api';

export const Gender = z.enum(['M', 'F']);
export type Gender = z.infer<typeof Gender>;

export const Position = z.enum(['GK', 'DEF', 'MID', 'FWD']);
export type Position = z.infer<typeof Position>;

export const Role = z.enum(['member', 'captain', 'vice', 'admin']);
export type Role = z.infer<typeof Role>;

export const MemberStatus = z.enum(['pending', 'approved', 'rejected']);
export type MemberStatus = z.infer<typeof MemberStatus>;

/** What members may see of each other. */
export const Player = z.object({
  id: Id,
  name: z.string(),
  gender: Gender,
  clubId: Id,
  position: Position,
  role: Role,
  photoUrl: z.string().nullable(),
});
export type Player = z.infer<typeof Player>;

/** A whole record, for its owner and the admin. Only an admin who doesn't play lacks a club. */
export const Member = Player.extend({
  gender: Gender.nullable(),
  clubId: Id.nullable(),
  position: Position.nullable(),
  authId: z.string(),
  email: z.string(),
  status: MemberStatus,
  memberNo: z.string(),
  season: z.string(),
});
export type Member = z.infer<typeof Member>;

export const leadsClub = ({ role }: Pick<Member, 'role'>) => role === 'captain' || role === 'vice';
