import { z } from 'zod';
import { defineRoutes, Id, Instant } from '../api';

/** Nobody is invited twice within this time, so a double tap or a retry sends nothing. */
export const INVITATION_GAP_MINUTES = 10;

const Newcomer = z.object({
  memberId: Id,
  /** When their present address was last invited. */
  invitedAt: Instant.nullable(),
  /** False for someone who couldn't see the league once signed in. */
  canBeInvited: z.boolean(),
});
export type Newcomer = z.infer<typeof Newcomer>;

export const invitationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/invitations',
    summary: 'The members who have never signed in',
    access: 'admin',
    answer: z.object({ neverSignedIn: z.array(Newcomer) }),
    follows: ['members', 'invitations'],
  },
  send: {
    method: 'POST',
    path: '/admin/invitations',
    summary: `E-mail a week-long link to those who have never signed in, unless invited in the last ${INVITATION_GAP_MINUTES} minutes`,
    access: 'admin',
    // Strict, so that a misspelt `memberIds` can't invite everyone.
    body: z.strictObject({ memberIds: z.array(Id).optional() }),
    answer: z.object({ invited: z.int() }),
  },
});
