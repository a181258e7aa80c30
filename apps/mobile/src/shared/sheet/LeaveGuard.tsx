import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Text } from '../ui';
import { Sheet } from './Sheet';

/** Asks before its screen is left with changes that would be lost. */
export function LeaveGuard({ when, message }: { when: boolean; message: string }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  function leave() {
    setLeaving(undefined);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <Sheet
      open={leaving !== undefined}
      title="Discard your changes?"
      cancelLabel="Keep editing"
      onClose={() => setLeaving(undefined)}
      action={<Button kind="danger" label="Discard" onPress={leave} />}
    >
      <Text tone="secondary">{message}</Text>
    </Sheet>
  );
}
