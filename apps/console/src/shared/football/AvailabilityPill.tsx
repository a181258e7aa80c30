import { AVAILABILITY } from '@floodlit/client/wording';
import type { AvailabilityState } from '@floodlit/league/team';
import { Pill } from '../ui';

export function AvailabilityPill({ state }: { state: AvailabilityState }) {
  const { label, tone } = AVAILABILITY[state];
  return <Pill tone={tone}>{label}</Pill>;
}
