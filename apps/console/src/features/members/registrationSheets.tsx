import { Position, type Member } from '@floodlit/league/accounts';
import { ChoiceField, ClubField, EditSheet } from '@/shared/forms';
import { GENDER_NAMES, STATUS_NAMES } from '@/shared/wording';
import { useClubs, useSeason } from '@/state';
import { useMemberEditing } from './editing';
import { MemberEffects } from './MemberEffects';
import { ShirtField, typedShirt } from './ShirtField';

interface Props {
  member: Member;
  onClose: () => void;
}

export function TransferSheet({ member, onClose }: Props) {
  return (
    <EditSheet
      title="Transfer"
      detail={member.name}
      action="Transfer"
      done={`${member.name} transferred`}
      record={member}
      toValues={() => ({ clubId: '', shirtNumber: '' })}
      read={(typed, stored) => ({
        ...stored,
        ...typed,
        shirtNumber: typedShirt(typed.shirtNumber) ?? undefined,
      })}
      onClose={onClose}
      {...useMemberEditing(member.id)}
    >
      {(typed, stored) => (
        <>
          <p className="text-secondary">
            It applies from now. Played matches keep the club that they played for.
          </p>
          <ClubField label="New club" except={member.clubId} />
          {typed.clubId && <ShirtField memberId={member.id} typed={typed} brought={stored.shirtNumber} />}
          {typed.clubId && <MemberEffects before={stored} changes={typed} />}
        </>
      )}
    </EditSheet>
  );
}

/** For a former player, or an admin who takes up playing. */
export function RegisterSheet({ member, title, onClose }: Props & { title: string }) {
  const { clubs } = useClubs();
  const season = useSeason();
  return (
    <EditSheet
      title={title}
      detail={member.name}
      action="Register"
      done={`${member.name} registered`}
      record={member}
      toValues={({ clubId, formerClubId, gender, position, shirtNumber, status }) => ({
        clubId: clubs.find(({ id }) => id === (clubId ?? formerClubId))?.id ?? '',
        gender,
        position,
        shirtNumber: String(shirtNumber ?? ''),
        status,
      })}
      read={(typed, stored) => ({ ...stored, ...typed, shirtNumber: typedShirt(typed.shirtNumber) })}
      onClose={onClose}
      {...useMemberEditing(member.id)}
    >
      {(typed) => (
        <>
          <ClubField label="Club" />
          <ChoiceField name="gender" label="Gender" options={GENDER_NAMES} />
          <ChoiceField name="position" label="Position" options={Position.enum} />
          <ShirtField memberId={member.id} typed={typed} />
          <ChoiceField
            name="status"
            label="Status"
            options={STATUS_NAMES}
            hint={`An approved member joins the squad, and has a Pass for ${season.name}.`}
          />
        </>
      )}
    </EditSheet>
  );
}

export function LeaveSheet({ member, title, onClose }: Props & { title: string }) {
  const season = useSeason();
  return (
    <EditSheet
      danger
      title={`${title}?`}
      detail={member.name}
      action="End registration"
      done="Registration ended"
      record={member}
      toValues={() => ({ clubId: null })}
      read={(typed, stored) => ({ ...stored, ...typed })}
      onClose={onClose}
      {...useMemberEditing(member.id)}
    >
      {(typed, stored) => (
        <>
          <p className="text-secondary">
            {season.state === 'draft'
              ? `They will have no Pass once ${season.name} opens.`
              : 'Their name and stats stay wherever they played.'}{' '}
            You can renew them later.
          </p>
          <MemberEffects before={stored} changes={typed} />
        </>
      )}
    </EditSheet>
  );
}
