import type { Member } from '@floodlit/league/accounts';
import { dayLabel } from '@floodlit/league/calendar';
import { invitationRoutes, type Newcomer } from '@floodlit/league/invitations';
import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { together, useRead, useSeasonMembers, type Answer } from '@/state';

/** `newcomer` is set for someone who has never signed in. */
export type ListedMember = Member & { newcomer?: Newcomer };

export function useListedMembers(): Answer<ListedMember[]> {
  const { data, error } = together(useSeasonMembers(), useRead(invitationRoutes.list));
  const { members, neverSignedIn } = data ?? {};
  const listed = useMemo(() => {
    const newcomerOf = keyBy(neverSignedIn ?? [], ({ memberId }) => memberId);
    return members?.map((member) => ({ ...member, newcomer: newcomerOf[member.id] }));
  }, [members, neverSignedIn]);
  return { data: listed, error };
}

export const invitedLabel = ({ invitedAt }: Newcomer, timeZone: string) =>
  invitedAt ? `Invited ${dayLabel(invitedAt, timeZone, 'd MMM')}` : 'Not invited';
