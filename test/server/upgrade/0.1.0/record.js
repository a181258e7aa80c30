// Writes this folder's dump and answers. Run it with `npx tsx` from the root of an installed copy of 0.1.0.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { mock } from 'node:test';
import { playTwoSeasons } from './story.js';

const release = {};
for (const module of [
  'apps/server/src/server',
  'apps/server/src/settings',
  'apps/server/src/commands/admin',
  'apps/server/src/database/postgres',
  'dev/mail-catcher',
  'test/support/postgres',
  'test/server/support/league',
  'test/server/support/routes',
]) {
  Object.assign(release, await import(resolve(`${module}.ts`)));
}

const cluster = await release.startPostgres();
const mail = await release.startMailCatcher();
const env = { TOKEN_SECRET: 'signs only the sessions in this test dump', TIME_ZONE: 'UTC' };
const settings = release.readSettings({
  ...env,
  DATABASE_URL: cluster.url,
  SMTP_URL: mail.url,
  MAIL_FROM: 'league@example.com',
  WEBSITE_URL: 'https://example.com/floodlit',
  LOG_LEVEL: 'error',
});
mock.timers.enable({ apis: ['Date'], now: Date.parse('2025-08-01T12:00Z') });
await release.appointAdmin(settings, { email: 'admin@example.com', name: 'Admin' });
const store = await release.openPostgres(cluster.url);
const server = await release.createServer({ store, settings });
const url = await server.listen({ host: '127.0.0.1', port: 0 });

// Paths, bodies and answers have `<Name>` in place of each id.
const ids = {};
const sessions = {};
const withIds = (text) => text?.replace(/<([\w-]+)>/g, (_, name) => (ids[name] ??= randomUUID()));
const withNames = (text) =>
  Object.entries(ids).reduce((named, [name, id]) => named.replaceAll(id, `<${name}>`), text);

async function send(caller, method, path, body) {
  const isFile = typeof body === 'string';
  const response = await fetch(url + withIds(path), {
    method,
    headers: {
      ...(caller && { authorization: `Bearer ${sessions[caller].accessToken}` }),
      ...(body && { 'content-type': isFile ? 'text/csv' : 'application/json' }),
    },
    body: isFile ? body : withIds(JSON.stringify(body)),
  });
  return { status: response.status, body: JSON.parse(withNames(await response.text())) };
}

async function call(caller, method, path, input) {
  mock.timers.tick(1000);
  const { status, body } = await send(caller, method, path, input);
  if (status !== 200) throw new Error(`${caller}: ${method} ${path} gave ${JSON.stringify(body)}`);
  return body;
}

async function keepSession(name, path, body) {
  const { accessToken, refreshToken } = await call(null, 'POST', path, body);
  sessions[name] = { accessToken, refreshToken };
}

async function signUp(name) {
  const email = `${name.toLowerCase()}@example.com`;
  await call(null, 'POST', '/auth/reset', { email });
  const code = await mail.nextCode(email);
  await keepSession(name, '/auth/reset/confirm', { email, code, password: release.PASSWORD });
}

async function waitUntil(time) {
  mock.timers.setTime(Date.parse(`${time}Z`));
  for (const [name, tokens] of Object.entries(sessions)) await keepSession(name, '/auth/refresh', tokens);
}

/** The path of every GET route, with every record that it can name. */
async function everyPath() {
  const list = async (path, key) =>
    (await call('Admin', 'GET', path))[key].map((row) => row.id ?? row.teamId);
  const records = {
    matches: await list('/matches', 'matches'),
    clubs: await list('/clubs', 'clubs'),
    players: await list('/admin/members', 'members'),
    events: await list('/admin/events', 'events'),
    teams: await list('/fantasy/standings', 'rows'),
  };
  records.matches.push(...Object.keys(ids).flatMap((name) => (/^Old\d/.test(name) ? `<${name}>` : [])));
  return release.ROUTES.filter(({ method }) => method === 'GET')
    .flatMap(
      ({ path }) => records[/(\w+)\/:id/.exec(path)?.[1]]?.map((id) => path.replace(':id', id)) ?? path,
    )
    .flatMap((path) =>
      path.includes(':week') ? [1, 2, 3, 4, 5].map((week) => path.replace(':week', week)) : path,
    )
    .concat('/matches?week=2', '/players?clubId=<Birch>');
}

const save = (file, text) => writeFileSync(join(import.meta.dirname, file), `${text}\n`);

/** One line for each answer, with all the callers who got it. A refusal keeps only its code. */
async function saveAnswers(file, paths, callers) {
  const lines = [];
  for (const path of paths) {
    const answers = new Map();
    for (const caller of callers) {
      const { status, body } = await send(caller, 'GET', path);
      const answer = JSON.stringify(status === 200 ? body : `${status} ${body.code}`);
      answers.set(answer, [...(answers.get(answer) ?? []), caller]);
    }
    for (const [answer, as] of answers) lines.push(JSON.stringify({ path, as, answer: JSON.parse(answer) }));
  }
  save(file, lines.join('\n'));
}

try {
  await playTwoSeasons({
    call,
    signUp,
    waitUntil,
    name: (name, id) => (ids[name] ??= id),
    saveSeasonEnd: (paths) => saveAnswers('season-end.jsonl', paths, ['Ada']),
  });
  await saveAnswers('answers.jsonl', await everyPath(), Object.keys(sessions));
  save('league.json', JSON.stringify({ now: new Date(), env, sessions, ids }, null, 2));
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', cluster.url];
  const dump = execFileSync(join(release.findPostgres(), 'pg_dump'), options, { encoding: 'utf8' });
  // Without comments, blank lines and psql's own commands.
  save('dump.sql', dump.replace(/^(--.*|\\.*|)\n/gm, '').trim());
} finally {
  await server.close();
  await Promise.all([store.close(), mail.close()]);
  await cluster.stop();
}
