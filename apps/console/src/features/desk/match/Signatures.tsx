import { dayAndTime } from '@floodlit/league/calendar';
import { signoffOf, type OpenResult } from '@floodlit/league/team';
import { IoCheckmarkCircle, IoFlag, IoTimeOutline } from 'react-icons/io5';
import { Pill } from '@/shared/ui';
import { useSides, useTimeZone } from '@/state';

const DECISIONS = {
  confirmed: (
    <Pill tone="green" icon={IoCheckmarkCircle}>
      Confirmed
    </Pill>
  ),
  disputed: (
    <Pill tone="redText" icon={IoFlag}>
      Disputed
    </Pill>
  ),
  none: (
    <Pill tone="yellow" icon={IoTimeOutline}>
      Waiting
    </Pill>
  ),
};

/** What each club has said about a result. */
export function Signatures({ match, signoffs }: OpenResult) {
  const { home, away } = useSides(match);
  const timeZone = useTimeZone();
  return (
    <ul className="grid gap-3 p-4">
      {[home, away].map(({ id, name }) => {
        const signoff = signoffOf(signoffs, id);
        return (
          <li key={id} className="flex flex-wrap items-center gap-2">
            <p className="grow basis-[8rem] text-xs text-secondary">
              <span className="block text-sm font-semibold text-white">{name}</span>
              {signoff ? `${signoff.signedByName} · ${dayAndTime(signoff.at, timeZone)}` : 'Not signed yet'}
            </p>
            {DECISIONS[signoff?.decision ?? 'none']}
            {signoff?.reason && <blockquote className="quote">{signoff.reason}</blockquote>}
          </li>
        );
      })}
    </ul>
  );
}
