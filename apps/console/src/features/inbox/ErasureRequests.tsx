import { dayAndTime } from '@floodlit/league/calendar';
import type { ErasureRequest } from '@floodlit/league/erasure';
import { Button, counted, Paged, Section, TwoLines, useSheets } from '@/shared/ui';
import { useTimeZone } from '@/state';
import { DownloadDataSheet, EraseSheet } from '@/features/members';

export function ErasureRequests({ requests }: { requests: ErasureRequest[] }) {
  const timeZone = useTimeZone();
  const { sheet, open } = useSheets();
  if (requests.length === 0) return null;
  return (
    <Section title="Asking to be erased" detail={counted(requests.length, 'account')}>
      <Paged items={requests} step={10}>
        {({ memberId: id, name, email, requestedAt }) => (
          <li key={id} className="flex flex-wrap items-center gap-x-3 gap-y-1 p-4">
            <TwoLines title={name} detail={email} />
            <p className="w-full text-xs text-secondary sm:w-auto">
              Asked {dayAndTime(requestedAt, timeZone)}
            </p>
            <div className="grid w-full grid-cols-2 gap-2 sm:w-64">
              <Button
                small
                kind="secondary"
                aria-label={`Download the data of ${name}`}
                onClick={() => open(DownloadDataSheet, { member: { id, name, email } })}
              >
                Download
              </Button>
              <Button
                small
                kind="danger"
                aria-label={`Erase ${name}`}
                onClick={() => open(EraseSheet, { member: { id, name, email } })}
              >
                Erase
              </Button>
            </div>
          </li>
        )}
      </Paged>
      {sheet}
    </Section>
  );
}
