import type { Club } from '@floodlit/league/clubs';
import { isOutstanding } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { tableRoutes } from '@floodlit/league/table';
import { ChoiceField, EditSheet } from '@/shared/forms';
import { ConfirmSheet, counted, Effects } from '@/shared/ui';
import { save, useRead, useSeason, useSeasonMembers } from '@/state';
import { fetchClub, useClubMatches } from './reads';

interface Props {
  club: Club;
  onClose: () => void;
}

export function WithdrawSheet({ club, onClose }: Props) {
  const { query } = useSeason();
  const left = useClubMatches(club.id)?.filter(isOutstanding);
  // A withdrawn club's unplayed matches are already cancelled or awarded, and can't be counted here.
  const unplayed =
    left && !club.withdrawal
      ? counted(left.length, 'unplayed match', 'unplayed matches')
      : 'unplayed matches';
  const effects = {
    void: [
      'Takes its results out of every club’s row and form. Players keep their stats and fantasy points.',
      `Cancels its ${unplayed}.`,
    ],
    award: ['Keeps its results so far.', `Awards its ${unplayed} 3–0 to the other side.`],
  };
  return (
    <EditSheet
      danger
      title="Withdraw this club"
      detail={club.name}
      action="Withdraw"
      done={`${club.name} withdrawn`}
      schema={officeRoutes.withdrawClub.body}
      record={club}
      watched={['withdrawal']}
      reload={() => fetchClub(club.id, query)}
      toValues={({ withdrawal }) => ({ results: withdrawal ?? 'void' })}
      onSubmit={(body) =>
        save(officeRoutes.withdrawClub, { params: { id: club.id }, query, body }, `Withdrawing ${club.name}`)
      }
      onClose={onClose}
    >
      {({ results }) => (
        <>
          <ChoiceField
            name="results"
            label="Its matches"
            options={{ void: 'Void them all', award: 'Award the rest' }}
            hint="You can undo this until the season closes."
          />
          <Effects of={[...effects[results], 'Lists it last in the table, marked as withdrawn.']} />
        </>
      )}
    </EditSheet>
  );
}

export function UndoWithdrawalSheet({ club, onClose }: Props) {
  const { query } = useSeason();
  return (
    <ConfirmSheet
      title="Undo this withdrawal?"
      detail={club.name}
      action="Undo"
      done={`${club.name} is back`}
      onConfirm={() =>
        save(officeRoutes.undoWithdrawal, { params: { id: club.id }, query }, `Reinstating ${club.name}`)
      }
      onClose={onClose}
    >
      It takes its place in the table again, and the matches that its withdrawal{' '}
      {club.withdrawal === 'void' ? 'cancelled' : 'awarded'} go back on the programme.
    </ConfirmSheet>
  );
}

export function DeleteClubSheet({ club, onClose }: Props) {
  const { name, query } = useSeason();
  const isIts = ({ clubId }: { clubId: string | null }) => clubId === club.id;
  const fixtures = useClubMatches(club.id)?.length ?? 0;
  const players = useSeasonMembers().data?.members.filter(isIts).length ?? 0;
  const adjustments = useRead(tableRoutes.table, { query }).data?.adjustments.filter(isIts).length ?? 0;
  return (
    <ConfirmSheet
      title={`Delete from ${name}?`}
      detail={club.name}
      action="Delete"
      done={`${club.name} deleted from ${name}`}
      effects={[
        fixtures > 0 && `Deletes its ${counted(fixtures, 'fixture')}, with any lineups and availability.`,
        players > 0 &&
          `Leaves its ${counted(players, 'member')} with an account, but no club or Pass for ${name}.`,
        adjustments > 0 && `Deletes its ${counted(adjustments, 'points adjustment')}.`,
      ]}
      onConfirm={() =>
        save(officeRoutes.deleteClub, { params: { id: club.id }, query }, `Deleting ${club.name}`)
      }
      onClose={onClose}
    >
      The club leaves this season. Any other season that it is in stays as it is.
    </ConfirmSheet>
  );
}
