import { timeLabel } from '../calendar';
import { scoreText, sendingsOff, type MatchEvent, type Snapshot } from '../matches';
import { nounFor } from '../plurals';
import { surnameOf } from '../timeline/names';
import type { Occasion } from './occasions';

interface Setting {
  nameOfClub: (id: string) => string;
  timeZone: string;
  now: number;
}

const mention = ({ playerName, minute, type }: MatchEvent) =>
  [playerName && surnameOf(playerName), `${minute}'`, type === 'own_goal' && '(OG)']
    .filter(Boolean)
    .join(' ');

function cardName(match: Snapshot, card: MatchEvent) {
  if (card.type === 'red') return 'Red card';
  return [...sendingsOff(match.events).values()].includes(card) ? 'Second yellow card' : 'Yellow card';
}

/** Such as "Goal conceded" over "Larkhill Rovers 1–2 Ferry Road · Dale 29'". */
export function wordAlert(
  match: Snapshot,
  { kind, event }: Occasion,
  { nameOfClub, timeZone, now }: Setting,
) {
  const between = (middle: string) => `${nameOfClub(match.homeId)} ${middle} ${nameOfClub(match.awayId)}`;
  const score = between(scoreText(match));
  const fixture = `${between('v')} · Arena ${match.arena}`;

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
