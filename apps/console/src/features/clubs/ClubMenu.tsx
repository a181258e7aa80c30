import type { Club } from '@floodlit/league/clubs';
import {
  IoArrowUndoOutline,
  IoCreateOutline,
  IoExitOutline,
  IoSwapVertical,
  IoTrashOutline,
} from 'react-icons/io5';
import { IconDisc, MenuRow, Sheet, type OpenSheet } from '@/shared/ui';
import { WITHDRAWAL_NAMES } from '@/shared/wording';
import { useSeason } from '@/state';
import { HistoryRow, HistorySheet } from '@/features/history';
import { CrestRow } from '@/features/pictures';
import { AdjustmentSheet } from './adjustmentSheets';
import { ClubSheet } from './ClubSheet';
import { DeleteClubSheet, UndoWithdrawalSheet, WithdrawSheet } from './leavingSheets';
import { useClubMatches } from './reads';

/** All that can be done to a club in the page's season. */
export function ClubMenu({ club, open, onClose }: { club: Club; open: OpenSheet; onClose: () => void }) {
  const { name, state } = useSeason();
  const isUnplayed = useClubMatches(club.id)?.every(({ status }) => status === 'scheduled');
  return (
    <Sheet
      title={club.name}
      detail={club.withdrawal ? `Withdrawn from ${name}` : undefined}
      onClose={onClose}
    >
      <ul className="sheet-rows">
        {state !== 'closed' && (
          <MenuRow
            lead={<IconDisc icon={IoCreateOutline} />}
            title="Edit"
            detail={`Name and colours in ${name}`}
            onClick={() => open(ClubSheet, { club })}
          />
        )}
        {state !== 'closed' && <CrestRow club={club} open={open} />}
        {state === 'current' && (
          <>
            <MenuRow
              lead={<IconDisc icon={IoSwapVertical} tone="cyan" />}
              title="Adjust points"
              detail="Deduct or add, with a reason"
              onClick={() => open(AdjustmentSheet, { clubId: club.id })}
            />
            <MenuRow
              lead={<IconDisc icon={IoExitOutline} tone="yellow" />}
              title={club.withdrawal ? 'Change the withdrawal' : 'Withdraw'}
              detail={club.withdrawal ? WITHDRAWAL_NAMES[club.withdrawal] : 'For a club that stops playing'}
              onClick={() => open(WithdrawSheet, { club })}
            />
            {club.withdrawal && (
              <MenuRow
                lead={<IconDisc icon={IoArrowUndoOutline} tone="green" />}
                title="Undo the withdrawal"
                onClick={() => open(UndoWithdrawalSheet, { club })}
              />
            )}
          </>
        )}
        <HistoryRow onClick={() => open(HistorySheet, { subjectId: club.id, detail: club.name })} />
        {state !== 'closed' && (
          <MenuRow
            lead={<IconDisc icon={IoTrashOutline} tone={isUnplayed ? 'redText' : 'quiet'} />}
            title={<span className={isUnplayed ? undefined : 'text-secondary'}>Delete from {name}</span>}
            detail="Only for a club that hasn’t played"
            onClick={isUnplayed ? () => open(DeleteClubSheet, { club }) : undefined}
          />
        )}
      </ul>
    </Sheet>
  );
}
