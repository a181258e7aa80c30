import { useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../shared/sheet';
import { Avatar, Text, Touchable } from '../../shared/ui';
import { useMember } from '../../state';
import { Identity } from './Identity';
import { SignOutButton } from './SignOutButton';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="min-w-[45%] max-w-full grow gap-0.5 rounded-xl bg-page px-4 py-3">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text weight="bold">{value}</Text>
    </View>
  );
}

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
        <Identity />
        <View className="mt-1 flex-row flex-wrap gap-2">
          <Fact label="Member ID" value={member.memberNo} />
          <Fact label="Season" value={member.season} />
        </View>
      </Sheet>
    </>
  );
}
