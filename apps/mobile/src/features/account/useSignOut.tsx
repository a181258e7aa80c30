import { useAction } from '@floodlit/hooks/writes';
import { useState } from 'react';
import { Button, Callout, Text } from '@/shared/ui';
import { account, useUnsentLabels } from '@/state';

/** The button signs out at once, unless that would discard unsent writes. Then `warning` is the Sheet that asks. */
export function useSignOut() {
  const signOut = useAction(account.signOut);
  const unsent = useUnsentLabels();
  const [isWarning, setIsWarning] = useState(false);
  const hasUnsent = unsent.length > 0;
  return {
    button: (
      <Button
        kind="danger"
        icon="log-out-outline"
        label="Sign out"
        busy={signOut.busy}
        onPress={hasUnsent ? () => setIsWarning(true) : signOut.run}
      />
    ),
    warning: {
      open: isWarning,
      title: 'Sign out?',
      cancelLabel: 'Stay signed in',
      onClose: () => setIsWarning(false),
      action: (
        <Button kind="danger" label={hasUnsent ? 'Sign out anyway' : 'Sign out'} onPress={signOut.run} />
      ),
      children: (
        <>
          <Text tone="secondary">
            {hasUnsent
              ? 'These changes haven’t reached the league yet. Signing out discards them.'
              : 'Your changes have now been sent.'}
          </Text>
          {unsent.map((label) => (
            <Callout key={label} tone="yellow" icon="time-outline" message={label} />
          ))}
        </>
      ),
    },
  };
}
