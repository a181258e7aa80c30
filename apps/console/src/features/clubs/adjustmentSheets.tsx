import { AdjustmentEntry, officeRoutes } from '@floodlit/league/office';
import { tableRoutes, type Adjustment } from '@floodlit/league/table';
import { IoChatboxOutline, IoTrashOutline } from 'react-icons/io5';
import {
  ChoiceField,
  ClubField,
  EditSheet,
  NumberField,
  TextField,
  typedNumber,
  useRecordId,
} from '@/shared/forms';
import { Button, ConfirmSheet, counted } from '@/shared/ui';
import { api, save, useClubs, useSeason } from '@/state';

interface Props {
  adjustment?: Adjustment;
  /** The club that a new adjustment starts with. */
  clubId?: string;
  onDelete?: () => void;
  onClose: () => void;
}

/** A deduction may be typed with its minus sign or without. An addition with one is refused. */
function signedPoints(direction: string, text: string) {
  const points = typedNumber(text);
  if (direction === 'deduct') return -Math.abs(points);
  return points < 0 ? NaN : points;
}

export function AdjustmentSheet({ adjustment, clubId = '', onDelete, onClose }: Props) {
  const id = useRecordId(adjustment);
  const { query } = useSeason();
  return (
    <EditSheet
      title={adjustment ? 'Edit adjustment' : 'Adjust points'}
      action="Save adjustment"
      done="Adjustment saved"
      schema={AdjustmentEntry}
      record={adjustment}
      watched={['clubId', 'points', 'reason']}
      reload={async () =>
        (await api.call(tableRoutes.table, { query })).adjustments.find((each) => each.id === id)
      }
      toValues={(stored) => ({
        clubId: stored?.clubId ?? clubId,
        direction: stored && stored.points > 0 ? 'add' : 'deduct',
        points: stored ? String(Math.abs(stored.points)) : '',
        reason: stored?.reason ?? '',
      })}
      read={(typed) => ({ ...typed, points: signedPoints(typed.direction, typed.points) })}
      onSubmit={(body) =>
        save(officeRoutes.saveAdjustment, { params: { id }, query, body }, 'The points adjustment')
      }
      onClose={onClose}
    >
      <ClubField label="Club" />
      <ChoiceField name="direction" label="Change" options={{ deduct: 'Deduct', add: 'Add' }} />
      <NumberField name="points" label="Points" errorText="Give a whole number from 1 to 99." />
      <TextField
        name="reason"
        label="Reason"
        icon={IoChatboxOutline}
        hint="Every member can read it, under the table."
      />
      {onDelete && (
        <Button small kind="danger" icon={IoTrashOutline} onClick={onDelete}>
          Delete
        </Button>
      )}
    </EditSheet>
  );
}

export function DeleteAdjustmentSheet({
  adjustment: { id, clubId, points, reason },
  onClose,
}: {
  adjustment: Adjustment;
  onClose: () => void;
}) {
  return (
    <ConfirmSheet
      title="Delete this adjustment?"
      detail={reason}
      action="Delete"
      done="Adjustment deleted"
      onConfirm={() => save(officeRoutes.deleteAdjustment, { params: { id } }, 'Deleting the adjustment')}
      onClose={onClose}
    >
      {useClubs().clubOf(clubId).name} {points < 0 ? 'gets back' : 'loses'}{' '}
      {counted(Math.abs(points), 'point')}.
    </ConfirmSheet>
  );
}
