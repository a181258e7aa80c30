import type { Incident } from '@floodlit/league/timeline';
import { clsx } from 'clsx';
import { IoFootball } from 'react-icons/io5';

const CARD = { width: 16, height: 21, rx: 3 };

/** A ball, a card, or a red card over a yellow one. */
export function IncidentIcon({ incident, size }: { incident: Incident; size: number }) {
  if (incident === 'goal' || incident === 'own_goal') {
    return (
      <IoFootball
        aria-hidden
        size={size}
        className={clsx('shrink-0', incident === 'own_goal' && 'text-redText')}
      />
    );
  }
  const isPair = incident === 'second_yellow';
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} className="shrink-0">
      {isPair && <rect {...CARD} className="fill-yellow" />}
      <rect
        {...CARD}
        x={isPair ? 8 : 4}
        y={isPair ? 3 : 1.5}
        className={incident === 'yellow' ? 'fill-yellow' : 'fill-red'}
      />
    </svg>
  );
}
