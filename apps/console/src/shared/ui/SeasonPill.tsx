import type { Season } from '@floodlit/league/seasons';
import { IoArchiveOutline, IoConstructOutline, IoTrophyOutline } from 'react-icons/io5';
import { SEASON_STATE_NAMES } from '../wording';
import { Pill } from './tinted';

export const SEASON_LOOKS = {
  draft: { tone: 'cyan', icon: IoConstructOutline },
  current: { tone: 'lime', icon: IoTrophyOutline },
  closed: { tone: 'secondary', icon: IoArchiveOutline },
} as const;

export const SeasonPill = ({ season: { name, state } }: { season: Pick<Season, 'name' | 'state'> }) => (
  <Pill {...SEASON_LOOKS[state]}>
    {name} · {SEASON_STATE_NAMES[state]}
  </Pill>
);
