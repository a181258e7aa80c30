import { counted } from '@floodlit/client/wording';
import { isBanned, type Dugout } from '@floodlit/league/team';
import { Callout } from '@/shared/ui';
import type { SquadRow } from './useAvailabilityForm';

/** The women who can play as the rows now stand, against the quota. It is green only without the unsure. */
export function WomenCount({ rows, dugout }: { rows: SquadRow[]; dugout: Dugout }) {
  const required = dugout.rules.minWomenOnPitch;
  if (required === 0) return null;
  const women = rows.filter(({ player }) => player.gender === 'F' && !isBanned(dugout, player.id));
  const sure = women.filter(({ state, isCheckedIn }) => isCheckedIn || state === 'confirmed').length;
  const unsure = women.filter(({ state, isCheckedIn }) => !isCheckedIn && state === 'unsure').length;
  const counts = `${counted(sure, 'woman', 'women')} confirmed${unsure > 0 ? `, ${unsure} unsure` : ''}`;
  return (
    <Callout
      tone={sure >= required ? 'green' : 'yellow'}
      icon={sure >= required ? 'woman' : 'alert-circle'}
      message={`${counts} · ${required}\u00a0required`}
    />
  );
}
