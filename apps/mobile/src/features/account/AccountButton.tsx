import { useState } from 'react';
import { Sheet } from '@/shared/sheet';
import { Avatar, Touchable } from '@/shared/ui';
import { useMember } from '@/state';
import { AccountSummary } from './AccountSummary';
import { useSignOut } from './useSignOut';

/** The member's avatar, and the account sheet that it opens. */
export function AccountButton() {
  const member = useMember();
  const [open, setOpen] = useState(false);
  const { button, warning } = useSignOut();
  const summary = {
    open,
    title: 'Your account',
    onClose: () => setOpen(false),
    cancelLabel: 'Done',
    action: button,
    children: <AccountSummary />,
  };
  return (
    <>
      <Touchable
        label="Your account"
        className="-mr-1 items-center justify-center rounded-full"
        onPress={() => setOpen(true)}
      >
        <Avatar name={member.name} photoUrl={member.photoUrl} />
      </Touchable>
      {/* One sheet for both: of two stacked Modals that unmount together, iOS dismisses only the upper. */}
      <Sheet {...(warning.open ? warning : summary)} />
    </>
  );
}
