import { Button } from '../../shared/ui';
import { useAction } from '../../shared/useAction';
import { account } from '../../state';

export function SignOutButton() {
  const signOut = useAction(account.signOut);
  return (
    <Button kind="danger" icon="log-out-outline" label="Sign out" busy={signOut.busy} onPress={signOut.run} />
  );
}
