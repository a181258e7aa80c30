import type { Member } from '@floodlit/league/accounts';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import { officeRoutes } from '@floodlit/league/office';
import { seasonRoutes } from '@floodlit/league/seasons';
import { useQueries } from '@tanstack/react-query';
import { groupBy, uniqBy } from 'es-toolkit';
import { reads, together, useRead, useCurrentSeason, useSeasonMembers, type Answer } from '@/state';

/** A club that is in the draft, or that could come back to it. */
export interface Candidate {
  club: Club;
  isInDraft: boolean;
  /** Undefined for a new club. */
  lastSeason?: string;
  /** As they stand in the draft: those at this club, and those at none whose last club it was. */
  members: (Member & { hadLeft: boolean })[];
}

export function useCandidates(): Answer<Candidate[]> {
  const draft = together(useSeasonMembers(), useRead(seasonRoutes.list));
  const today = useRead(officeRoutes.members, { query: useCurrentSeason().query });
  const earlier = draft.data?.seasons.filter(({ state }) => state !== 'draft') ?? [];
  const lists = useQueries({
    queries: earlier.map(({ id }) => reads.options(clubRoutes.list, { query: { season: id } })),
  });
  const error = [draft, today, ...lists].find((answer) => answer.error)?.error ?? null;
  if (!draft.data || !today.data || lists.some(({ data }) => !data)) return { data: undefined, error };

  const { clubs, members } = draft.data;
  const past = earlier.flatMap(
    (season, index) => lists[index]?.data?.clubs.map((club) => ({ club, season })) ?? [],
  );
  const membersOf = groupBy(members, ({ clubId, formerClubId }) => clubId ?? formerClubId ?? '');
  const registeredIds = new Set(today.data.members.flatMap(({ id, clubId }) => (clubId ? id : [])));

  const data = uniqBy([...clubs, ...past.map(({ club }) => club)], ({ id }) => id).map((club) => {
    const last = past.find((each) => each.club.id === club.id)?.season;
    const stayed = ({ id, season }: Member) =>
      last?.state === 'current' ? registeredIds.has(id) : season === last?.name;
    return {
      club,
      isInDraft: clubs.includes(club),
      lastSeason: last?.name,
      members: (membersOf[club.id] ?? []).map((member) => ({
        ...member,
        hadLeft: !member.clubId && !stayed(member),
      })),
    };
  });
  return { data, error };
}
