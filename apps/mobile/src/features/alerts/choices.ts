import { alertRoutes, type AlertKind } from '@floodlit/league/alerts';
import { queueWrite } from '@/state';

export const chooseAlerts = (body: Partial<Record<AlertKind, boolean>>) =>
  queueWrite(
    alertRoutes.setPrefs,
    { body },
    { label: 'Alert settings', refreshes: ['alerts'], replaces: true, form: '/settings' },
  );
