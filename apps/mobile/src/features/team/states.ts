import type { ColorName } from '@floodlit/client/theme';
import type { AvailabilityState } from '@floodlit/league/team';
import type { IconName } from '../../shared/ui';

export const STATES: Record<
  AvailabilityState,
  { label: string; tone: ColorName; icon: IconName; idle: IconName }
> = {
  confirmed: { label: 'Confirmed', tone: 'green', icon: 'checkmark-circle', idle: 'checkmark-outline' },
  unsure: { label: 'Unsure', tone: 'yellow', icon: 'help-circle', idle: 'help-outline' },
  not_coming: { label: 'Not coming', tone: 'redText', icon: 'close-circle', idle: 'close-outline' },
  injured: { label: 'Injured', tone: 'cyan', icon: 'medkit', idle: 'medkit-outline' },
};
