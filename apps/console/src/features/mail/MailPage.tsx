import type { ColorName } from '@floodlit/client/theme';
import { useAction } from '@floodlit/hooks/writes';
import { dayAndTime } from '@floodlit/league/calendar';
import { mailRoutes, type ListedEmail } from '@floodlit/league/mail';
import { useQuery } from '@tanstack/react-query';
import { IoMailOutline, IoPaperPlaneOutline, IoRefresh } from 'react-icons/io5';
import {
  Button,
  Empty,
  IconDisc,
  Loaded,
  MenuRow,
  Page,
  Pill,
  SaveStatus,
  Section,
  toast,
} from '@/shared/ui';
import { reads, save, useTimeZone } from '@/state';

// Polled, since announcing each e-mail would wake every member's app too.
const POLL_MS = 2_000;

const STATES: Record<ListedEmail['state'], { label: string; tone: ColorName }> = {
  waiting: { label: 'Waiting', tone: 'white' },
  retrying: { label: 'Will retry', tone: 'yellow' },
  failed: { label: 'Failed', tone: 'redText' },
  sent: { label: 'Sent', tone: 'green' },
};

const useMailStatus = (refetchInterval?: number) =>
  useQuery({ ...reads.options(mailRoutes.status), staleTime: 0, refetchInterval });

function Emails({ title, total, emails }: { title: string; total: number; emails: ListedEmail[] }) {
  const timeZone = useTimeZone();
  if (emails.length === 0) return null;
  return (
    <Section title={title} detail={total > emails.length && `Newest ${emails.length} of ${total}`}>
      <ul className="rows">
        {emails.map(({ id, label, name, email, state, reason, queuedAt }) => (
          <li key={id} className="grid grid-cols-1 gap-1 px-4 py-3">
            <div className="flex flex-wrap items-start gap-x-3">
              <p className="line-clamp-2 flex-1 font-semibold leading-snug">{name}</p>
              <Pill tone={STATES[state].tone}>{STATES[state].label}</Pill>
              <p className="w-full text-sm text-secondary">{email}</p>
            </div>
            <p className="text-xs text-quiet">
              {label} · {dayAndTime(queuedAt, timeZone)}
            </p>
            {reason && <p className="mt-1 rounded-xl bg-raised px-3 py-2 text-sm">{reason}</p>}
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function MailPage() {
  const status = useMailStatus(POLL_MS);
  const test = useAction(async () => {
    await save(mailRoutes.sendTest, {}, 'The test e-mail');
    toast('A test to your address is queued');
    await status.refetch();
  });
  const retry = useAction(async () => {
    await save(mailRoutes.retry, {}, 'Trying e-mails again');
    toast('Trying again');
  });

  return (
    <Page
      title="E-mail"
      back={{ href: '/league', label: 'League' }}
      action={
        <Button small icon={IoPaperPlaneOutline} busy={test.busy} onClick={() => test.run()}>
          Send a test
        </Button>
      }
    >
      <SaveStatus busy={test.busy || retry.busy} failure={test.failure ?? retry.failure} />
      <Loaded answer={status}>
        {({ counts, failures, others }) => (
          <>
            {failures.length + others.length === 0 && (
              <Empty icon={IoMailOutline} title="No recent e-mail">
                Sent e-mails are listed here for a day. Failed ones stay for two weeks, with the reason.
              </Empty>
            )}
            <Emails title="Not sent" total={counts.retrying + counts.failed} emails={failures} />
            {failures.length > 0 && (
              <Button kind="secondary" icon={IoRefresh} busy={retry.busy} onClick={() => retry.run()}>
                Try again now
              </Button>
            )}
            <Emails title="Recent" total={counts.waiting + counts.sent} emails={others} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function MailRow() {
  const { retrying = 0, failed = 0 } = useMailStatus().data?.counts ?? {};
  return (
    <MenuRow
      href="/league/mail"
      lead={<IconDisc icon={IoMailOutline} />}
      title="E-mail"
      detail="Deliveries and a test"
      trail={retrying + failed > 0 && <Pill tone="redText">{retrying + failed} not sent</Pill>}
    />
  );
}
