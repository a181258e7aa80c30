import { timeLabel } from '../calendar';
import type { ArenaNamer } from '../identity';
import { isGoal, scoreText, sendingsOff, type MatchEvent, type Snapshot } from '../matches';
import { nounFor } from '../plurals';
import { surnameOf } from '../timeline/names';
import type { Occasion } from './occasions';

interface Setting {
  nameOfClub: (id: string) => string;
  arenaName: ArenaNamer;
  timeZone: string;
  now: number;
}

const mention = ({ playerName, playerDistinctName, minute, type }: MatchEvent) =>
  [playerName && (playerDistinctName ?? surnameOf(playerName)), `${minute}'`, type === 'own_goal' && '(OG)']
    .filter(Boolean)
    .join(' ');

function cardName(match: Snapshot, card: MatchEvent) {
  if (card.type === 'red') return 'Red card';
  return [...sendingsOff(match.events).values()].includes(card) ? 'Second yellow card' : 'Yellow card';
}

const between = (match: Snapshot, middle: string, { nameOfClub }: Setting) =>
  `${nameOfClub(match.homeId)} ${middle} ${nameOfClub(match.awayId)}`;

/** Takes back the alert of a goal that has since been deleted, or given to the other club. */
export function wordCorrection(match: Snapshot, alerted: MatchEvent, setting: Setting) {
  const goal = match.events.find((event) => event.id === alerted.id && isGoal(event));
  return {
    title: goal ? `Correction: goal for ${setting.nameOfClub(goal.clubId)}` : 'Goal ruled out',
    body: `${between(match, scoreText(match), setting)} · ${mention(goal ?? alerted)}`,
  };
}

/** Such as "Goal conceded" over "Larkhill Rovers 1–2 Ferry Road · Dale 29'". */
export function wordAlert(match: Snapshot, { kind, event }: Occasion, setting: Setting) {
  const { nameOfClub, timeZone, now } = setting;
  const score = between(match, scoreText(match), setting);
  const fixture = `${between(match, 'v', setting)} · ${setting.arenaName(match.arena)}`;

  if (event) {
    const body = `${score} · ${mention(event)}`;
    if (kind === 'cards') return { title: `${cardName(match, event)} for ${nameOfClub(event.clubId)}`, body };
    return { title: kind === 'goalFor' ? 'Goal scored' : 'Goal conceded', body };
  }
  if (kind === 'fullTime') return { title: 'Full time', body: score };
  if (kind === 'kickoff') return { title: 'Kick-off', body: fixture };
  const minutes = Math.ceil((Date.parse(match.scheduledKickoff) - now) / 60_000);
  return {
    title: `Kick-off in ${minutes} ${nounFor(minutes, 'minute')}`,
    body: `${fixture} · ${timeLabel(match.scheduledKickoff, timeZone)}`,
  };
}
