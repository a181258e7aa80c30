import { AlertKind, alertRoutes } from '@floodlit/league/alerts';

export const prefsWith = (...kinds) =>
  Object.fromEntries(AlertKind.options.map((kind) => [kind, kinds.includes(kind)]));

/** The alerts that a socket has had since this was last asked. */
export const alertsOn = async (socket) => (await socket.drain()).flatMap((message) => message.alert ?? []);

/** Signs in on a new device, turns on only these alerts, and opens a socket. */
export async function listening(server, account, ...kinds) {
  const caller = await server.as(account);
  await caller.call(alertRoutes.setPrefs, { body: prefsWith(...kinds) });
  return { ...caller, socket: await caller.watch() };
}
