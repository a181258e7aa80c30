import { deskRoutes } from '@floodlit/league/desk';
import { isToBePlayed, type Match } from '@floodlit/league/matches';
import { scheduleRoutes } from '@floodlit/league/schedule';
import { IoSwapHorizontal, IoSwapVertical, IoTrashOutline } from 'react-icons/io5';
import { useLocation } from 'wouter';
import { FormSheet } from '@/shared/forms';
import { ConfirmSheet, IconDisc, MenuRow, type OpenSheet } from '@/shared/ui';
import { save, useSeason, useSides } from '@/state';
import { SwapSlotsSheet } from './SwapSlotsSheet';

interface Props {
  match: Match;
  onClose: () => void;
}

function SwapSidesSheet({ match, onClose }: Props) {
  const { home, away, title } = useSides(match);
  return (
    <FormSheet
      title="Swap home and away?"
      detail={title}
      action="Swap"
      done="Home and away swapped"
      schema={scheduleRoutes.setHome.body}
      initial={{ homeId: match.awayId }}
      onSubmit={(body) =>
        save(scheduleRoutes.setHome, { params: { id: match.id }, body }, 'Swapping home and away')
      }
      onClose={onClose}
    >
      <p className="text-secondary">
        It becomes {away.name} v {home.name}. Its time, arena and lineups stay.
      </p>
    </FormSheet>
  );
}

function DeleteMatchSheet({ match, onClose }: Props) {
  const [, navigate] = useLocation();
  async function remove() {
    await save(deskRoutes.delete, { params: { id: match.id } }, 'Deleting the match');
    navigate(`/matches?week=${match.week}`, { replace: true });
  }
  return (
    <ConfirmSheet
      title="Delete this match?"
      detail={useSides(match).title}
      action="Delete"
      done="Match deleted"
      onConfirm={remove}
      onClose={onClose}
    >
      It leaves the fixtures, with its lineups and availability. This can’t be undone.
    </ConfirmSheet>
  );
}

/** The rows of a match's menu that put a wrong fixture right. */
export function FixtureRows({ match, open }: { match: Match; open: OpenSheet }) {
  const { state } = useSeason();
  const { away } = useSides(match);
  if (state === 'closed') return null;
  const isUnplayed = match.status === 'scheduled';
  return (
    <>
      {isToBePlayed(match) && (
        <MenuRow
          lead={<IconDisc icon={IoSwapVertical} tone="cyan" />}
          title="Swap slots"
          detail="With another match"
          onClick={() => open(SwapSlotsSheet, { match })}
        />
      )}
      {isUnplayed && (
        <MenuRow
          lead={<IconDisc icon={IoSwapHorizontal} tone="cyan" />}
          title="Swap home and away"
          detail={`Put ${away.name} at home`}
          onClick={() => open(SwapSidesSheet, { match })}
        />
      )}
      {(isUnplayed || state === 'draft') && (
        <MenuRow
          lead={<IconDisc icon={IoTrashOutline} tone="redText" />}
          title="Delete this match"
          detail="If it was added by mistake"
          onClick={() => open(DeleteMatchSheet, { match })}
        />
      )}
    </>
  );
}
