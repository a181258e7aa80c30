import { diagnosticReport, logger } from '@floodlit/client/log';
import { Component, useState, type PropsWithChildren } from 'react';
import { IoCopyOutline, IoFlashOffOutline } from 'react-icons/io5';
import { feed } from '@/state';
import { Button } from './Button';
import { Empty } from './Empty';

function CopyReportButton() {
  const [outcome, setOutcome] = useState('');

  async function copy() {
    // The file's name holds a hash, which tells the release.
    const facts = {
      Console: import.meta.url.split('/').at(-1),
      System: navigator.userAgent,
      Connection: feed.status(),
    };
    try {
      await navigator.clipboard.writeText(diagnosticReport(facts));
      setOutcome('Copied. It holds no personal data.');
    } catch (error) {
      logger.warn('Copying the report', error);
      setOutcome('Not copied. Allow this page to use the clipboard.');
    }
  }

  return (
    <>
      <Button kind="secondary" icon={IoCopyOutline} onClick={copy}>
        Copy diagnostic report
      </Button>
      <p aria-live="polite" className="text-sm text-secondary">
        {outcome}
      </p>
    </>
  );
}

/** Stands in for the blank page that React leaves when something throws. */
export class CrashGuard extends Component<PropsWithChildren> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    logger.error('A page crashed', error);
  }

  override render() {
    const ways = (
      <>
        <Button onClick={() => this.setState({ crashed: false })}>Try again</Button>
        <CopyReportButton />
      </>
    );
    return this.state.crashed ? (
      <Empty icon={IoFlashOffOutline} tone="yellow" title="Something went wrong" action={ways}>
        The console couldn’t draw this page.
      </Empty>
    ) : (
      this.props.children
    );
  }
}
