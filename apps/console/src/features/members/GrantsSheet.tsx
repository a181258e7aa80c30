import { Grants, type Member } from '@floodlit/league/accounts';
import { officeRoutes } from '@floodlit/league/office';
import { CheckField, EditSheet } from '@/shared/forms';
import { Effects } from '@/shared/ui';
import { GRANT_NAMES } from '@/shared/wording';
import { save, useAdmin } from '@/state';
import { useMemberEditing } from './editing';

const PURPOSES: Record<keyof Grants, string> = {
  admin: 'Can do everything in this console.',
  scorer: 'Can use the match desk, within a day of kick-off and until a result is signed.',
};

export function GrantsSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const isOwn = useAdmin().admin.id === member.id;
  return (
    <EditSheet
      title="Grants"
      detail={member.name}
      action="Save grants"
      done="Grants saved"
      schema={Grants}
      record={member}
      watched={['grants']}
      reload={useMemberEditing(member.id).reload}
      toValues={({ grants }) => grants}
      onSubmit={(body) => save(officeRoutes.setGrants, { params: { id: member.id }, body }, member.name)}
      onClose={onClose}
    >
      {({ admin }) => (
        <>
          <p className="text-sm text-secondary">
            A grant applies at once and in every season. It leaves their club role as it is.
          </p>
          {Grants.keyof().options.map((grant) => (
            <CheckField key={grant} name={grant}>
              <span className="flex-1">
                <span className="block text-base text-white">{GRANT_NAMES[grant]}</span>{' '}
                <span className="font-normal text-secondary">{PURPOSES[grant]}</span>
              </span>
            </CheckField>
          ))}
          <Effects of={[isOwn && !admin && 'You lose this console, until another admin gives it back.']} />
        </>
      )}
    </EditSheet>
  );
}
