import { hasRepliedOut, nameAmong, openingSlots, preparationOf } from '@floodlit/league/team';
import { gapsLabel } from '@/shared/football/captainTasks';
import { Callout } from '@/shared/ui';
import type { DugoutProps } from '../dugoutScreen';
import { TaskButton } from '../TaskButton';

/** Says why the pitch has gaps, and which of its `starters` have replied Out. */
export function LineupWarnings({ match, dugout, starters }: DugoutProps & { starters: string[] }) {
  const { available, hasEnoughPlayers, gaps } = preparationOf(match, dugout);
  const kept = openingSlots(dugout);
  const dropouts = dugout.lineup?.starters.filter((id) => !kept.includes(id)) ?? [];
  const names = (ids: string[]) => ids.map((id) => nameAmong(dugout.players, id)).join(', ');
  const banned = names(dugout.bannedIds);
  const out = starters.filter((id) => hasRepliedOut(dugout, id));
  return (
    <>
      {banned ? (
        <Callout tone="yellow" icon="ban-outline" message={`Banned for this match: ${banned}.`} />
      ) : null}
      {gaps ? (
        <Callout tone="yellow" message={`${gapsLabel(gaps)}. Complete the lineup and submit it again.`} />
      ) : null}
      {dropouts.length > 0 && (
        <Callout tone="yellow" message={`${names(dropouts)} can no longer start. Submit a new lineup.`} />
      )}
      {out.length > 0 && (
        <Callout tone="yellow" message={`Picked to start, but replied Out: ${names(out)}.`} />
      )}
      {!hasEnoughPlayers && (
        <>
          <Callout
            tone="yellow"
            message={`You need ${dugout.rules.startersCount} players who are confirmed, unsure or checked in, and have ${available}.`}
          />
          <TaskButton kind="secondary" task="availability" match={match} />
        </>
      )}
    </>
  );
}
