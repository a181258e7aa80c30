import { z } from 'zod';
import type { Member } from '../accounts';
import { Id } from '../api';

const Chosen = z.object({
  memberIds: z.array(Id).min(1, 'Choose a member.').max(10_000, 'Choose at most 10,000 members.'),
});

export const BulkChange = z.discriminatedUnion(
  'action',
  [
    Chosen.extend({ action: z.enum(['approve', 'renew']) }),
    Chosen.extend({ action: z.literal('move'), clubId: Id }),
  ],
  'The action must be approve, move or renew.',
);
export type BulkChange = z.infer<typeof BulkChange>;

/** What a bulk change does to one member, or why it can't be done. Neither, if they are that way already. */
export function bulkPatch(
  { name, status, clubId, formerClubId, gender, position }: Member,
  change: BulkChange,
  clubs: readonly { id: string }[],
): { patch?: Partial<Pick<Member, 'status' | 'clubId'>>; problem?: string } {
  if (change.action === 'approve') return status === 'approved' ? {} : { patch: { status: 'approved' } };
  if (!gender || !position)
    return { problem: `${name} has never had a club, so register them on their own.` };
  if (change.action === 'move') return clubId === change.clubId ? {} : { patch: { clubId: change.clubId } };
  if (clubId) return {};
  return clubs.some(({ id }) => id === formerClubId)
    ? { patch: { clubId: formerClubId } }
    : { problem: `${name}'s last club isn't in this season, so move them to another.` };
}
