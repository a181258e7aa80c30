import { AlertKind } from '@floodlit/league/alerts';
import { deskRoutes } from '@floodlit/league/desk';
import { expect } from 'vitest';
import { alertsOn, listening } from '../membership/support';
import { ago, openSocket, together } from '../support';
import { seededDatabase, startInstance, test } from './fixtures';

test('neither a second instance nor a restart sends an alert twice', async () => {
  const { url, league } = await seededDatabase();
  const instances = await together(2, () => startInstance(url));
  const devices = await together(2, (index) =>
    listening(instances[index], league.member, ...AlertKind.options),
  );
  const nextKinds = () =>
    together(2, async (index) => (await devices[index].socket.next('alert')).alert.kind);
  const { id } = league.matchA;
  devices[1].socket.send({ type: 'subscribe', matchIds: [id] });

  const admin = await instances[0].as(league.admin);
  await admin.call(deskRoutes.move, { params: { id }, body: { scheduledKickoff: ago({ minutes: -5 }) } });
  expect(await nextKinds()).toEqual(['t10', 't10']);
  const desk = await instances[0].kickOff(league.admin, league.matchA);
  expect(await nextKinds()).toEqual(['kickoff', 'kickoff']);
  await desk.goal('away');
  expect(await nextKinds()).toEqual(['goalAgainst', 'goalAgainst']);
  expect(devices[1].socket.latest(id)).toMatchObject({ awayGoals: 1 });
  for (const { socket } of devices) expect(await alertsOn(socket)).toEqual([]);

  for (const { process } of instances) process.kill('SIGTERM');
  await together(2, (index) => instances[index].process);
  const restarted = await startInstance(url);
  const sockets = await together(2, (index) =>
    openSocket(restarted.url, { headers: devices[index].headers }),
  );
  await (await restarted.kickOff(league.admin, league.matchA)).whistle('fulltime');
  for (const socket of sockets) expect(await alertsOn(socket)).toMatchObject([{ kind: 'fullTime' }]);
});
