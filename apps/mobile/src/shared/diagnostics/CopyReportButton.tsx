import { diagnosticReport } from '@floodlit/client/log';
import { feed } from '@/state/client';
import { CopyButton } from '../CopyButton';
import { releaseName, systemName } from './device';

const report = () =>
  diagnosticReport({
    App: releaseName(),
    System: systemName(),
    Connection: feed.status(),
    'Clock offset (ms)': feed.clock.offset(),
  });

export function CopyReportButton() {
  return (
    <CopyButton
      label="Copy diagnostic report"
      text={report}
      next="Paste it into a message to the league admin."
    />
  );
}
