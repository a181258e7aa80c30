import type { Member } from '@floodlit/league/accounts';
import { BanEntry, banRoutes, type Ban } from '@floodlit/league/bans';
import { IoPersonOutline } from 'react-icons/io5';
import {
  ChoiceField,
  ClubField,
  EditSheet,
  namesById,
  NumberField,
  SelectField,
  TextField,
  typedNumber,
  useRecordId,
} from '@/shared/forms';
import { api, save, useSeasonMembers } from '@/state';

interface Props {
  /** Left out, the form asks who. */
  member?: Member;
  ban?: Ban;
  onClose: () => void;
}

export function BanSheet({ member, ban, onClose }: Props) {
  const id = useRecordId(ban);
  const members = useSeasonMembers().data?.members ?? [];
  const squadOf = (clubId: string) => members.filter((each) => each.clubId === clubId);
  return (
    <EditSheet
      title={ban ? 'Change the ban' : 'Add a ban'}
      detail={member?.name}
      action="Save ban"
      done="Ban saved"
      schema={BanEntry}
      record={ban}
      watched={['matchCount', 'reason', 'isLifted']}
      reload={async () => (await api.call(banRoutes.all)).bans.find((each) => each.id === id)}
      toValues={(stored) => ({
        clubId: '',
        memberId: '',
        matchCount: String(stored?.matchCount ?? 1),
        reason: stored?.reason ?? '',
        state: stored?.isLifted ? 'lifted' : 'stands',
      })}
      read={({ clubId, memberId, matchCount, reason, state }) => ({
        memberId: (member ?? squadOf(clubId).find((player) => player.id === memberId))?.id,
        matchCount: typedNumber(matchCount),
        reason,
        isLifted: state === 'lifted',
      })}
      onSubmit={(body) => save(banRoutes.save, { params: { id }, body }, 'The ban')}
      onClose={onClose}
    >
      {({ clubId }) => (
        <>
          {!member && (
            <>
              <ClubField label="Club" />
              <SelectField
                name="memberId"
                label="Player"
                icon={IoPersonOutline}
                options={{ '': 'Choose a player', ...namesById(squadOf(clubId)) }}
                errorText="Choose a club, then one of its players."
              />
            </>
          )}
          {ban && (
            <ChoiceField name="state" label="The ban" options={{ stands: 'Stands', lifted: 'Lifted' }} />
          )}
          <NumberField
            name="matchCount"
            label="Matches"
            hint={
              ban
                ? 'In all, with any already served.'
                : 'From their club’s next kick-off. They drop out of its lineups.'
            }
          />
          <TextField name="reason" label="Reason" hint="Only admins see it." />
        </>
      )}
    </EditSheet>
  );
}
