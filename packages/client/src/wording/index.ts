import type { Position } from '@floodlit/league/accounts';
import { nounFor } from '@floodlit/league/plurals';
import type { ReplyAnswer } from '@floodlit/league/replies';
import type { AvailabilityState } from '@floodlit/league/team';
import type { Incident } from '@floodlit/league/timeline';
import type { ColorName } from '../theme';

export * from './matchState';

export const INCIDENT_NAMES: Record<Incident, string> = {
  goal: 'Goal',
  own_goal: 'Own goal',
  yellow: 'Yellow card',
  second_yellow: 'Second yellow',
  red: 'Red card',
};

export const POSITIONS: Record<Position, { name: string; tone: ColorName }> = {
  GK: { name: 'Goalkeeper', tone: 'yellow' },
  DEF: { name: 'Defender', tone: 'cyan' },
  MID: { name: 'Midfielder', tone: 'lime' },
  FWD: { name: 'Forward', tone: 'redText' },
};

export const AVAILABILITY: Record<AvailabilityState, { label: string; tone: ColorName }> = {
  confirmed: { label: 'Confirmed', tone: 'green' },
  unsure: { label: 'Unsure', tone: 'yellow' },
  not_coming: { label: 'Not coming', tone: 'redText' },
  injured: { label: 'Injured', tone: 'cyan' },
};

export const REPLY_TONES: Record<ReplyAnswer, ColorName> = { in: 'green', maybe: 'yellow', out: 'redText' };

export function initialsOf(name: string) {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** A number with a true minus sign. */
export const figureOf = (value: number) => String(value).replace('-', '−');

/** "1 goal", "2 women" or "−4 pts" */
export const counted = (count: number, one: string, many?: string) =>
  `${figureOf(count)} ${nounFor(count, one, many)}`;

/** "+3", "0" or "−8" */
export const signedFigureOf = (value: number) => (value > 0 ? `+${value}` : figureOf(value));
