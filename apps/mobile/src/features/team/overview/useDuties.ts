import { isOverdue } from '@floodlit/league/matches';
import { preparationOf, teamRoutes, type Duties, type Preparation } from '@floodlit/league/team';
import { useMemo } from 'react';
import { useOverdueTime, useWithClubs } from '@/shared/football';
import { heldRead, useRead, type Read } from '@/state';
import { useQueuedMarks } from '../availability/queue';

/** The club's duties with this phone's queued marks, less any match that has become overdue since they were read. */
export function useDuties(): Read<Duties> {
  const read = useWithClubs(useRead(teamRoutes.duties));
  const { data } = read;
  const now = useOverdueTime(
    useMemo(() => (data ? [...data.fixtures.map(({ match }) => match), ...data.later] : []), [data]),
  );
  const marks = useQueuedMarks();

  function withQueuedMarks(fixture: Preparation) {
    const { id } = fixture.match;
    const dugout = marks.hasAny(id) && heldRead(teamRoutes.dugout, { params: { id } });
    return dugout ? preparationOf(fixture.match, marks.over(dugout)) : fixture;
  }

  return {
    ...read,
    data: data && {
      ...data,
      fixtures: data.fixtures.filter(({ match }) => !isOverdue(match, now)).map(withQueuedMarks),
      later: data.later.filter((match) => !isOverdue(match, now)),
    },
  };
}
