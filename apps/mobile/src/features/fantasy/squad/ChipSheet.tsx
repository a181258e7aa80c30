import { useAction } from '@floodlit/hooks/writes';
import {
  CHIP_NAMES,
  chipObstacle,
  outdatedReason,
  type FantasyChip,
  type FantasyTeam,
} from '@floodlit/league/fantasy';
import { useState } from 'react';
import { buzz } from '@/shared/senses';
import { SaveStatus } from '@/shared/SaveStatus';
import { Sheet } from '@/shared/sheet';
import { Button, Callout } from '@/shared/ui';
import { changeTeam, isOpen } from '../data/game';
import { Explainer } from '../parts/Explainer';
import type { SheetControl } from '../parts/useSheet';
import { CHIP_LOOKS } from '../wording';

function headline(chip: FantasyChip, { activeChip, chipWeeks, week }: FantasyTeam, isPlayable: boolean) {
  if (chipWeeks[chip]) return `${chip === activeChip ? 'Active' : 'Played'} in week ${chipWeeks[chip]}`;
  return isPlayable ? `Play it in week ${week}?` : 'Not available now';
}

export function ChipSheet({
  chip,
  team,
  ...control
}: SheetControl & { chip: FantasyChip; team: FantasyTeam }) {
  const { icon, effect } = CHIP_LOOKS[chip];
  const [seen] = useState({ week: team.week });
  const outdated = team.chipWeeks[chip] ? null : outdatedReason(seen, { week: team.week });
  const obstacle = outdated ?? chipObstacle(chip, team);
  const play = useAction(async () => {
    if (isOpen(team)) await changeTeam(team, { chip }, CHIP_NAMES[chip]);
    buzz();
    control.onClose();
  }, control);
  return (
    <Sheet
      title={CHIP_NAMES[chip]}
      action={!obstacle && <Button label={`Play ${CHIP_NAMES[chip]}`} busy={play.busy} onPress={play.run} />}
      {...control}
    >
      <Explainer icon={icon} title={headline(chip, team, !obstacle)}>
        {effect}
      </Explainer>
      {chip !== team.activeChip && (
        <Callout
          tone="yellow"
          icon="information-circle-outline"
          message={obstacle ?? "Once a season. It can't be taken back."}
        />
      )}
      <SaveStatus failure={obstacle ? undefined : play.failure} />
    </Sheet>
  );
}
