import type { ColorName } from '@floodlit/client/theme';
import type { AvailabilityState } from '@floodlit/league/team';
import { Pill } from '../ui';

const LOOKS: Record<AvailabilityState, { tone: ColorName; children: string }> = {
  confirmed: { tone: 'green', children: 'Confirmed' },
  unsure: { tone: 'yellow', children: 'Unsure' },
  not_coming: { tone: 'redText', children: 'Not coming' },
  injured: { tone: 'cyan', children: 'Injured' },
};

export const AvailabilityPill = ({ state }: { state: AvailabilityState }) => <Pill {...LOOKS[state]} />;
