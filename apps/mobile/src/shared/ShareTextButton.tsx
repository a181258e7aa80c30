import { useAction } from '@floodlit/hooks/writes';
import { NOT_COPIED } from './CopyButton';
import { hasShareSheet, shareText } from './share';
import { Button, Callout } from './ui';

export function ShareTextButton({ label, text }: { label: string; text: () => string }) {
  const share = useAction(() => shareText(text()));
  return (
    <>
      <Button kind="secondary" icon="share-outline" label={label} onPress={share.run} />
      {share.done && !hasShareSheet && (
        <Callout tone="green" icon="checkmark-circle-outline" message="Copied. Paste it into a message." />
      )}
      {share.failure !== undefined && (
        <Callout message={hasShareSheet ? 'Not shared. Try again.' : NOT_COPIED} />
      )}
    </>
  );
}
