import { isOverdue } from '@floodlit/league/matches';
import { teamRoutes, type Duties } from '@floodlit/league/team';
import { useMemo } from 'react';
import { useOverdueTime, useWithClubs } from '@/shared/football';
import { useRead, type Read } from '@/state';

/** The club's duties, less any match that has become overdue since they were read. */
export function useDuties(): Read<Duties> {
  const read = useWithClubs(useRead(teamRoutes.duties));
  const { data } = read;
  const now = useOverdueTime(
    useMemo(() => (data ? [...data.fixtures.map(({ match }) => match), ...data.later] : []), [data]),
  );
  return {
    ...read,
    data: data && {
      ...data,
      fixtures: data.fixtures.filter(({ match }) => !isOverdue(match, now)),
      later: data.later.filter((match) => !isOverdue(match, now)),
    },
  };
}
