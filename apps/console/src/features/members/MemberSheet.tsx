import { ClubRole, clubRoleOf, Position, type Member } from '@floodlit/league/accounts';
import { isUploaded } from '@floodlit/league/api';
import { pick } from 'es-toolkit';
import { IoIdCardOutline, IoPersonOutline, IoShieldOutline } from 'react-icons/io5';
import {
  ChoiceField,
  EditSheet,
  EmailField,
  LinkField,
  namesById,
  SelectField,
  TextField,
  useRecordId,
} from '@/shared/forms';
import { GENDER_NAMES, ROLE_NAMES, STATUS_NAMES } from '@/shared/wording';
import { useClubs, useSeason } from '@/state';
import { useMemberEditing } from './editing';
import { MemberEffects } from './MemberEffects';
import { ShirtField, typedShirt } from './ShirtField';

const NO_CLUB = 'none';

const toValues = (member?: Member) => ({
  name: member?.name ?? '',
  email: member?.email ?? '',
  clubId: member ? (member.clubId ?? NO_CLUB) : '',
  gender: member?.gender ?? '',
  position: member?.position ?? '',
  shirtNumber: String(member?.shirtNumber ?? ''),
  role: member ? clubRoleOf(member) : 'member',
  status: member?.status ?? 'approved',
  memberNo: member?.memberNo ?? '',
  photoUrl: member?.photoUrl ?? '',
});

function toEntry(typed: ReturnType<typeof toValues>, member?: Member) {
  const hasClub = typed.clubId !== NO_CLUB;
  // Sending `member` for someone whose role reads `admin` would take their grant away.
  const isAdmin = member ? member.role === 'admin' && typed.role === 'member' : !hasClub;
  return {
    ...typed,
    clubId: hasClub ? typed.clubId : null,
    gender: typed.gender || null,
    position: typed.position || null,
    shirtNumber: hasClub ? typedShirt(typed.shirtNumber) : null,
    role: isAdmin ? 'admin' : typed.role,
    memberNo: typed.memberNo.trim() || undefined,
    photoUrl: typed.photoUrl.trim() || null,
  };
}

export function MemberSheet({ member, onClose }: { member?: Member; onClose: () => void }) {
  const editing = useMemberEditing(useRecordId(member));
  const { clubs } = useClubs();
  const season = useSeason();
  return (
    <EditSheet
      title={member ? 'Edit member' : 'Add a member'}
      detail={member?.name ?? 'They set a password in the app, by e-mailed code.'}
      action="Save member"
      done="Member saved"
      record={member}
      toValues={toValues}
      read={toEntry}
      onClose={onClose}
      {...editing}
    >
      {(typed, stored) => (
        <>
          {member && season.state === 'draft' && (
            <p className="text-sm text-secondary">
              Gender, position, shirt and club role are for {season.name} only. The rest belongs to the
              account, and changes now.
            </p>
          )}
          <TextField name="name" label="Name" icon={IoPersonOutline} autoCapitalize="words" />
          <EmailField />
          {!member && (
            <SelectField
              name="clubId"
              label="Club"
              icon={IoShieldOutline}
              options={{
                '': 'Choose a club',
                ...namesById(clubs),
                [NO_CLUB]: 'None: an admin who doesn’t play',
              }}
              hint={typed.clubId === NO_CLUB ? 'They can do everything in this console.' : undefined}
              errorText="Everyone but an admin needs a club."
            />
          )}
          {/* Someone who left this season is still on its leaderboards. */}
          {(typed.clubId !== NO_CLUB || (stored?.formerClubId && stored.season === season.name)) && (
            <ChoiceField name="gender" label="Gender" options={GENDER_NAMES} />
          )}
          {typed.clubId !== NO_CLUB && (
            <>
              <ChoiceField name="position" label="Position" options={Position.enum} />
              <ShirtField memberId={member?.id} typed={typed} />
              <ChoiceField name="role" label="Club role" options={pick(ROLE_NAMES, ClubRole.options)} />
            </>
          )}
          <ChoiceField
            name="status"
            label="Status"
            options={STATUS_NAMES}
            hint="Only approved members see the league."
          />
          <MemberEffects before={stored} changes={toEntry(typed, stored)} />
          <TextField
            name="memberNo"
            label="Member number"
            icon={IoIdCardOutline}
            hint={member ? 'Shown on their pass.' : 'Leave it empty to have one made.'}
          />
          {!isUploaded(member?.photoUrl) && <LinkField name="photoUrl" label="Photo link" hint="Optional" />}
        </>
      )}
    </EditSheet>
  );
}
