import { MINUTE_MS } from '../matches';
import { nounFor } from '../plurals';

/** "2 days 4 h", "1 h 5 min" or "12 min", rounded up to the minute. Null once the time has come. */
export function countdownOf(msLeft: number) {
  if (msLeft <= 0) return null;
  const total = Math.ceil(msLeft / MINUTE_MS);
  const [days, hours, minutes] = [Math.floor(total / (24 * 60)), Math.floor(total / 60) % 24, total % 60];
  return [
    days && `${days} ${nounFor(days, 'day')}`,
    hours && `${hours} h`,
    !days && minutes && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}
