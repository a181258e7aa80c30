import { Position, type Member } from '@floodlit/league/accounts';
import { MemberEntry, officeRoutes } from '@floodlit/league/office';
import { IoIdCardOutline, IoPersonOutline, IoRibbonOutline, IoShieldOutline } from 'react-icons/io5';
import {
  ChoiceField,
  EmailField,
  FormSheet,
  LinkField,
  namesById,
  SelectField,
  TextField,
  useRecordId,
} from '@/shared/forms';
import { save, useClubs } from '@/state';
import { ROLE_NAMES, STATUS_NAMES } from './labels';

export function MemberSheet({ member, onClose }: { member?: Member; onClose: () => void }) {
  const id = useRecordId(member);
  const { clubs } = useClubs();
  return (
    <FormSheet
      title={member ? 'Edit member' : 'Add a member'}
      detail={member?.name ?? 'They set a password in the app, by e-mailed code.'}
      action="Save member"
      done="Member saved"
      schema={MemberEntry}
      initial={{
        name: member?.name ?? '',
        email: member?.email ?? '',
        clubId: member?.clubId ?? '',
        gender: member?.gender ?? '',
        position: member?.position ?? '',
        role: member?.role ?? 'member',
        status: member?.status ?? 'approved',
        memberNo: member?.memberNo ?? '',
        photoUrl: member?.photoUrl ?? '',
      }}
      read={(typed) => ({
        ...typed,
        clubId: typed.clubId || null,
        gender: typed.gender || null,
        position: typed.position || null,
        memberNo: typed.memberNo.trim() || undefined,
        photoUrl: typed.photoUrl.trim() || null,
      })}
      onSubmit={(body) => save(officeRoutes.saveMember, { params: { id }, body })}
      onClose={onClose}
    >
      <TextField name="name" label="Name" icon={IoPersonOutline} autoCapitalize="words" />
      <EmailField />
      <SelectField
        name="clubId"
        label="Club"
        icon={IoShieldOutline}
        options={{ '': 'No club', ...namesById(clubs) }}
      />
      <ChoiceField name="gender" label="Gender" options={{ F: 'Woman', M: 'Man' }} />
      <ChoiceField name="position" label="Position" options={Position.enum} />
      <SelectField
        name="role"
        label="Role"
        icon={IoRibbonOutline}
        options={ROLE_NAMES}
        hint="An admin can do everything in this console."
      />
      <ChoiceField
        name="status"
        label="Account"
        options={STATUS_NAMES}
        hint="Only approved members see the league."
      />
      <TextField
        name="memberNo"
        label="Member number"
        icon={IoIdCardOutline}
        hint={member ? 'Shown on their pass.' : 'Leave it empty to have one made.'}
      />
      <LinkField name="photoUrl" label="Photo link" hint="Optional" />
    </FormSheet>
  );
}
