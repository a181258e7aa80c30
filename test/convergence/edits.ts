import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes, RsvpAnswer } from '@floodlit/league/events';
import { blownWhistles, currentStoppage, isOver, nextWhistles, WHISTLES } from '@floodlit/league/matches';
import { announcementRoutes, noticeRoutes } from '@floodlit/league/notices';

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
    // A goal tapped a minute ago is ruled out when it is deleted, and an older one is never announced.
    const tappedAt = new Date(Date.now() - chance.pick([0, 1, 1, 5]) * 60_000).toISOString();
    const entry = { clubId, minute: chance.between(1, 50), tappedAt };
    const card = { type: chance.pick(['yellow', 'red']), playerId: playerOf(clubId) };
    offer(5, 'undoWhistle', { whistle });
    offer(1, 'correctWhistle', { whistle }, { at: shifted(at, -1) });
    offer(4, 'recordEvent', { eventId: randomUUID() }, { ...entry, type: chance.pick(['goal', 'own_goal']) });
    offer(1, 'recordEvent', { eventId: randomUUID() }, { ...entry, ...card });
    if (match.calledOff) offer(12, 'reinstate', {});
    else offer(1, 'callOff', {}, { kind: 'abandoned', reason: 'Floodlights failed' });
  } else {
    const scheduledKickoff = shifted(match.scheduledKickoff, chance.between(-48, 48) * HOUR_MS);
    offer(2, 'move', {}, { scheduledKickoff, week: chance.between(7, 10), arena: chance.pick(['A', 'B']) });
    if (match.calledOff) offer(6, 'reinstate', {});
    else offer(2, 'callOff', {}, { kind: chance.pick(['postponed', 'cancelled']), reason: 'Waterlogged' });
  }
  const stoppage = currentStoppage(match);
  if (stoppage) offer(6, 'resumePlay', { stoppageId: stoppage.id }, {});
  else if (match.status === 'live') offer(3, 'stopPlay', { stoppageId: randomUUID() }, { reason: 'Injury' });
  for (const { id: stoppageId } of match.stoppages) offer(2, 'deleteStoppage', { stoppageId });
  if (match.awardReason || match.accepted) offer(20, 'withdrawAward', {});
  else if (isOver(match)) {
    offer(3, 'award', {}, { homeGoals: 9, awayGoals: 0, reason: 'Ineligible player', goalsStand: false });
    if (match.status !== 'signed') offer(4, 'acceptScore', {}, {});
  }
  if (match.events.length > 0) {
    const eventId = chance.pick(match.events).id;
    offer(2, 'correctEvent', { eventId }, { minute: chance.between(1, 50) });
    offer(
      1,
      'correctEvent',
      { eventId },
      { type: 'goal', clubId, playerId: null, assistId: null, half: chance.pick([1, 2]) },
    );
    offer(1 + match.events.length, 'deleteEvent', { eventId });
  }
  return chance.pick(choices, ({ weight }) => weight);
}

/** Something that changes this list of notices: what it is, who does it, the route and its input. */
export function randomNoticeEdit(chance, { notices }, clubId) {
  const latest = notices.find(({ kind }) => kind === 'announcement');
  // The title says whom it went to, since an edit must name the same audience.
  const save = (id, title) => ({
    route: announcementRoutes.save,
    input: {
      params: { id },
      body: {
        ...{ title, body: `News ${chance.between(1, 9999)}`, audience: title },
        clubId: title === 'club' ? clubId : null,
        pinnedUntil: chance.pick([null, '2999-01-01T00:00:00.000Z']),
      },
    },
  });
  return chance.pick([
    { name: 'announce', by: 'admin', ...save(randomUUID(), 'everyone') },
    { name: 'announce', by: 'admin', ...save(randomUUID(), chance.pick(['everyone', 'club'])) },
    ...(latest
      ? [
          { name: 'editAnnouncement', by: 'admin', ...save(latest.id, latest.title) },
          {
            name: 'withdrawAnnouncement',
            by: 'admin',
            route: announcementRoutes.withdraw,
            input: { params: latest },
          },
          {
            name: 'markRead',
            by: 'member',
            route: noticeRoutes.markRead,
            input: { body: { ids: [latest.id] } },
          },
        ]
      : []),
  ]);
}

/** An RSVP by the member or by someone else, or the admin's change to the event. */
export function randomEventEdit(chance, { events }) {
  const { id, ...event } = events.find(({ capacity }) => capacity === null);
  const answer = chance.pick(RsvpAnswer.options);
  const rsvp = { route: eventRoutes.rsvp, input: { params: { id }, body: { answer } } };
  const body = { ...event, venue: `Hall ${chance.between(1, 9999)}` };
  return chance.pick([
    { name: 'ownRsvp', by: 'member', ...rsvp },
    { name: 'rsvp', by: 'admin', ...rsvp },
    { name: 'rsvp', by: 'captain', ...rsvp },
    { name: 'editEvent', by: 'admin', route: eventRoutes.save, input: { params: { id }, body } },
  ]);
}
