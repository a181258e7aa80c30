import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { blownWhistles, nextWhistles, WHISTLES } from '@floodlit/league/matches';

const HOUR_MS = 3_600_000;

const shifted = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

/** Something that an admin might do to this match: the name of a desk route, and its input. */
export function randomEdit(chance, match, players) {
  const { id } = match;
  const clubId = chance.pick([match.homeId, match.awayId]);
  const playerOf = (club) => chance.pick(players.filter((player) => player.clubId === club)).id;
  const lastWhistle = blownWhistles(match).at(-1);
  const choices = [];
  const offer = (weight, name: keyof typeof deskRoutes, params, body?) =>
    choices.push({ weight, name, input: { params: { id, ...params }, body } });

  offer(1, 'setStream', {}, { streamUrl: `https://example.com/${chance.between(1, 9999)}` });
  for (const whistle of nextWhistles(match)) offer(3, 'setStatus', {}, { status: WHISTLES[whistle].status });
  if (lastWhistle) {
    const { whistle, at } = lastWhistle;
    const entry = { clubId, minute: chance.between(1, 50) };
    const card = { type: chance.pick(['yellow', 'red']), playerId: playerOf(clubId) };
    offer(5, 'undoWhistle', { whistle });
    offer(1, 'correctWhistle', { whistle }, { at: shifted(at, -1) });
    offer(4, 'recordEvent', { eventId: randomUUID() }, { ...entry, type: chance.pick(['goal', 'own_goal']) });
    offer(1, 'recordEvent', { eventId: randomUUID() }, { ...entry, ...card });
  } else {
    const scheduledKickoff = shifted(match.scheduledKickoff, chance.between(-48, 48) * HOUR_MS);
    offer(2, 'move', {}, { scheduledKickoff, week: chance.between(7, 10), arena: chance.pick(['A', 'B']) });
    if (match.calledOff) offer(6, 'reinstate', {});
    else offer(2, 'callOff', {}, { kind: chance.pick(['postponed', 'cancelled']), reason: 'Waterlogged' });
  }
  if (match.events.length > 0) {
    const eventId = chance.pick(match.events).id;
    offer(2, 'correctEvent', { eventId }, { minute: chance.between(1, 50) });
    offer(1 + match.events.length, 'deleteEvent', { eventId });
  }
  return chance.pick(choices, ({ weight }) => weight);
}
