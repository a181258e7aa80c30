import { AVAILABILITY } from '@floodlit/client/wording';

export const STATES = {
  confirmed: { ...AVAILABILITY.confirmed, icon: 'checkmark-circle', idle: 'checkmark-outline' },
  unsure: { ...AVAILABILITY.unsure, icon: 'help-circle', idle: 'help-outline' },
  not_coming: { ...AVAILABILITY.not_coming, icon: 'close-circle', idle: 'close-outline' },
  injured: { ...AVAILABILITY.injured, icon: 'medkit', idle: 'medkit-outline' },
} as const;
