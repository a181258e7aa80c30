import type { ColorName } from '@floodlit/client/theme';
import type { Position } from '@floodlit/league/accounts';

export const POSITIONS: Record<Position, { name: string; tone: ColorName }> = {
  GK: { name: 'Goalkeeper', tone: 'yellow' },
  DEF: { name: 'Defender', tone: 'cyan' },
  MID: { name: 'Midfielder', tone: 'lime' },
  FWD: { name: 'Forward', tone: 'redText' },
};
