import type { ErasureRequest } from '@floodlit/league/erasure';
import { dayAndTime } from '@/shared/football';
import { counted, Paged, Section, TwoLines } from '@/shared/ui';
import { useTimeZone } from '@/state';

export function ErasureRequests({ requests }: { requests: ErasureRequest[] }) {
  const timeZone = useTimeZone();
  if (requests.length === 0) return null;
  return (
    <Section title="Asking to be erased" detail={counted(requests.length, 'account')}>
      <Paged items={requests} step={10}>
        {({ memberId, name, email, requestedAt }) => (
          <li key={memberId} className="flex flex-wrap items-center gap-x-3 gap-y-1 p-4">
            <TwoLines title={name} detail={email} />
            <p className="w-full text-xs text-secondary sm:w-auto">
              Asked {dayAndTime(requestedAt, timeZone)}
            </p>
          </li>
        )}
      </Paged>
    </Section>
  );
}
