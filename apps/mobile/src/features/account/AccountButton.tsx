import { useState } from 'react';
import { Sheet } from '../../shared/sheet';
import { Avatar, Touchable } from '../../shared/ui';
import { useMember } from '../../state';
import { AccountSummary } from './AccountSummary';
import { SignOutButton } from './SignOutButton';

/** The member's avatar, and the account sheet that it opens. */
export function AccountButton() {
  const member = useMember();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        label="Your account"
        className="-mr-1 items-center justify-center rounded-full"
        onPress={() => setOpen(true)}
      >
        <Avatar name={member.name} photoUrl={member.photoUrl} />
      </Touchable>
      <Sheet
        open={open}
        title="Your account"
        onClose={() => setOpen(false)}
        cancelLabel="Done"
        action={<SignOutButton />}
      >
        <AccountSummary />
      </Sheet>
    </>
  );
}
