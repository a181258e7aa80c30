import { permissionsOf } from '@floodlit/league/accounts';
import { dueRoutes } from '@floodlit/league/due';
import { isOverdue, opponentOf } from '@floodlit/league/matches';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useClubLookup, useOverdueTime } from '@/shared/football';
import { CAPTAIN_TASKS, gapsLabel } from '@/shared/football/captainTasks';
import { Card, Pill } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useHasPainted } from '@/shared/useHasPainted';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember, useRead } from '@/state';

function DueCard({ clubId }: { clubId: string }) {
  const navigation = useNavigation();
  const clubOf = useClubLookup();
  const isNarrow = useIsNarrow();
  const due = useRead(dueRoutes.now).data?.due;
  const now = useOverdueTime(useMemo(() => (due ? [due.match] : []), [due]));
  if (!due || isOverdue(due.match, now)) return null;
  const { id, week } = due.match;
  const { screen, icon, call } = CAPTAIN_TASKS[due.task];
  const fixture = `Week ${week} · ${clubOf(opponentOf(due.match, clubId)).name}`;
  return (
    <Card highlighted>
      <ListRow
        icon={icon}
        title={due.gaps && due.task === 'lineup' ? 'Complete your lineup' : call}
        detail={due.gaps ? `${gapsLabel(due.gaps)}\n${fixture}` : fixture}
        trailing={!isNarrow && <Pill tone="lime" label="Due now" />}
        onPress={() => navigation.navigate(screen, { id })}
      />
    </Card>
  );
}

/** The one thing that a captain or vice-captain should do now. */
export function CaptainDue() {
  const member = useMember();
  const hasPainted = useHasPainted();
  return hasPainted && member.clubId && permissionsOf(member).leadClub ? (
    <DueCard clubId={member.clubId} />
  ) : null;
}
