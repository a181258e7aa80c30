import { on, once } from 'node:events';
import { isRefusedWith } from '@floodlit/client/http';
import { createChance } from '@floodlit/dev/sample/chance';
import { signInAs } from '@floodlit/dev/sign-in';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes } from '@floodlit/league/events';
import { LIVE_PATH } from '@floodlit/league/live';
import { isInPlay, matchRoutes } from '@floodlit/league/matches';
import { remove } from 'es-toolkit';
import { WebSocket } from 'ws';
import { backUpTables } from '../support/database';
import { randomEdit, randomEventEdit, randomNoticeEdit } from './edits';

const isOfType =
  (wanted) =>
  ({ type }) =>
    type === wanted;

/** Subscribes, and gives a function that takes every message up to a new pong, first waiting for `awaited`. */
async function listen(member, matchIds) {
  const headers = { authorization: `Bearer ${await member.accessToken()}` };
  const socket = new WebSocket(member.baseUrl + LIVE_PATH, { headers });
  const arrivals = on(socket, 'message');
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', matchIds, heldRevs: [] }));
  return async (awaited?) => {
    const messages = [];
    async function takeUntil(isLast) {
      do messages.push(JSON.parse((await arrivals.next()).value[0]));
      while (!isLast(messages.at(-1)));
    }
    if (awaited) await takeUntil(awaited);
    socket.send(JSON.stringify({ type: 'ping' }));
    await takeUntil(isOfType('pong'));
    return messages;
  };
}

/**
 * Makes random changes on the real server, to six matches, an event and a member's notices. After each, it
 * records the server's pushed messages, its pong and its answer to every read.
 */
export async function recordHistory(standIn, length) {
  const [chance, noticeChance, eventChance] = ['convergence', 'notices', 'events'].map((seed) =>
    createChance(seed),
  );
  const [admin, member, captain] = await Promise.all(
    ['admin', 'member', 'captain'].map((login) => signInAs(login, standIn.url)),
  );
  const { live, upcoming, recent } = await member.call(matchRoutes.matchday);
  const { week } = live[0];
  const later = await member.call(matchRoutes.list, { query: { week: week + 5 } });
  const cast = [...live, ...upcoming.slice(0, 2), recent.at(-1), later.matches[0]];
  const matchIds = cast.map(({ id }) => id);
  const clubs = await Promise.all(
    cast
      .flatMap(({ homeId, awayId }) => [homeId, awayId])
      .map((id) => member.call(clubRoutes.one, { params: { id } })),
  );
  const players = clubs.flatMap(({ squad }) => squad);
  const paths = [
    ...['/matchday', '/matches', `/matches?week=${week}`, '/table', '/clubs', '/notices', '/events'],
    ...matchIds.map((id) => `/matches/${id}`),
    `/matches/${matchIds[0]}/report`,
    `/matches/${matchIds[1]}/lineups`,
    `/matches/${matchIds[2]}/preview`,
  ];
  const headers = { authorization: `Bearer ${await member.accessToken()}` };
  const steps = [];
  let drain = await listen(member, matchIds);
  let restore = await backUpTables(standIn.store.db);

  async function note(cause, awaited?) {
    const pushed = await drain(awaited);
    const read = async (url) => [url, (await standIn.server.inject({ url, headers })).json()];
    const answers = { givenAt: Date.now(), ...Object.fromEntries(await Promise.all(paths.map(read))) };
    // Far-off fixtures that no edit touches would only slow every run.
    remove(answers['/matches'].matches, (match) => match.week > week + 3 && !matchIds.includes(match.id));
    steps.push({ cause, pong: pushed.pop(), pushed, answers });
  }

  async function restart(cause) {
    await standIn.restart(cause === 'restore' ? restore : undefined);
    restore = await backUpTables(standIn.store.db);
    drain = await listen(member, matchIds);
    await note(cause);
  }

  async function edit() {
    const matches = matchIds.map((id) => steps.at(-1).answers[`/matches/${id}`]);
    const { name, input } = randomEdit(
      chance,
      chance.pick(matches, (match) => (isInPlay(match) ? 3 : 1)),
      players,
    );
    try {
      await admin.call(deskRoutes[name], input);
      await note(name);
    } catch (error) {
      if (!isRefusedWith(error, 400, 409)) throw error;
    }
  }

  async function editNotices() {
    const { name, by, route, input } = randomNoticeEdit(
      noticeChance,
      steps.at(-1).answers['/notices'],
      live[0].homeId,
    );
    await { admin, member }[by].call(route, input);
    // This message follows the admin's answer, where the others come before it.
    await note(name, (input.body ?? input.params).title === 'everyone' && isOfType('announcement'));
  }

  async function editEvent() {
    const { name, by, route, input } = randomEventEdit(eventChance, steps.at(-1).answers['/events']);
    const caller = { admin, member, captain }[by];
    const { myAnswer } = (await caller.call(eventRoutes.list)).events.find(
      ({ id }) => id === input.params.id,
    );
    await caller.call(route, input);
    // A count that comes within a second of the last is held back.
    const isCounted = route === eventRoutes.rsvp && input.body.answer !== myAnswer;
    await note(name, isCounted && (({ news }) => news?.about === 'event'));
  }

  await note('start');
  while (steps.length < length) {
    if (steps.length % 36 === 0) await restart(steps.length % 108 === 0 ? 'restore' : 'restart');
    else if (steps.length % 12 === 10) await editEvent();
    else if (steps.length % 6 >= 4) await editNotices();
    else await edit();
  }
  return { steps, matchIds, week };
}
