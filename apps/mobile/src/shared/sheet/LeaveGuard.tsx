import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import { Button, Text } from '../ui';
import { Sheet } from './Sheet';

/** Tells a screen that may take its form away whether the form last held unsaved changes. */
export const UnsavedChangesListener = createContext<((isUnsaved: boolean) => void) | undefined>(undefined);

/** Asks before its screen is left with changes that would be lost. */
export function LeaveGuard({ when, message }: { when: boolean; message: string }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  const report = use(UnsavedChangesListener);
  useEffect(() => report?.(when), [report, when]);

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
