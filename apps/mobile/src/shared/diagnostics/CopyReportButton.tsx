import { diagnosticReport } from '@floodlit/client/log';
import { feed } from '@/state/client';
import { Button, Notice } from '../ui';
import { useAction } from '../useAction';
import { copyText, releaseName, systemName } from './device';

const report = () =>
  diagnosticReport({
    App: releaseName(),
    System: systemName(),
    Connection: feed.status(),
    'Clock offset (ms)': feed.clock.offset(),
  });

export function CopyReportButton() {
  const copy = useAction(() => copyText(report()));
  return (
    <>
      <Button kind="secondary" icon="copy-outline" label="Copy diagnostic report" onPress={copy.run} />
      {copy.done && (
        <Notice
          tone="green"
          icon="checkmark-circle-outline"
          message="Copied. Paste it into a message to the league admin."
        />
      )}
      {copy.failure !== undefined && (
        <Notice message="Not copied. Allow Floodlit to use the clipboard, then try again." />
      )}
    </>
  );
}
