import { useAction } from '@floodlit/hooks/writes';
import { copyText } from './clipboard';
import { Button, Callout } from './ui';

export const NOT_COPIED = 'Not copied. Allow Floodlit to use the clipboard, then try again.';

interface Props {
  label: string;
  text: () => string;
  /** What to do with the copy. */
  next: string;
}

export function CopyButton({ label, text, next }: Props) {
  const copy = useAction(() => copyText(text()));
  return (
    <>
      <Button kind="secondary" icon="copy-outline" label={label} onPress={copy.run} />
      {copy.done && <Callout tone="green" icon="checkmark-circle-outline" message={`Copied. ${next}`} />}
      {copy.failure !== undefined && <Callout message={NOT_COPIED} />}
    </>
  );
}
