import type { Dugout } from '@floodlit/league/team';
import { gapsLabel } from '@/shared/football/captainTasks';
import { Callout } from '@/shared/ui';

/** For a lineup that kicked off with empty slots. */
export function GapsWarning({ dugout: { lineup } }: { dugout: Dugout }) {
  if (!lineup?.gaps.length) return null;
  return (
    <Callout
      tone="yellow"
      message={`${gapsLabel(lineup.gaps.length)}. Tell the league admin who played instead.`}
    />
  );
}
