import { idOf } from '@floodlit/client/__mocks__';
import { act, screen } from '@testing-library/react-native';
import { open, pass, server, settle } from '../jest/app';

const DAY_MS = 86_400_000;

const row = {
  teamId: idOf(2),
  name: 'Vale FC',
  manager: 'Robin Vale',
  rank: 12,
  lastRank: null,
  weekPoints: 31,
  total: 90,
  managers: 60,
};
const latest = { week: 3, points: 31, cost: 0, chip: null, state: 'final' };
const team = { ...row, version: 1, week: 4, latest, waitingCost: 0, doubts: [] };

const card = () => screen.queryByTestId('fantasy-card');
const dueIn = (ms, week = 4) => ({ week, at: new Date(Date.now() + ms).toISOString() });

async function summarise(summary) {
  server.answer({ '/fantasy/summary': { weeksLeft: 10, ...summary } });
  await act(async () =>
    server.socket.deliver({ type: 'league.changed', stale: ['fantasy'], at: Date.now() }),
  );
  await settle(300);
}

it("shows Home's card only while it has something to say", async () => {
  server.matches.clear();
  await open('');
  await summarise({ team: null, deadline: dueIn(DAY_MS, 10) });
  expect(card()).toHaveTextContent(/Pick a fantasy team.*week 10/);
  for (const summary of [
    { team: null, deadline: dueIn(DAY_MS, 11) },
    { team: null, deadline: { week: 1, at: null } },
    { team, deadline: null },
  ]) {
    await summarise(summary);
    expect(card()).toBeNull();
  }

  const doubts = ['Ash', 'Bell', 'Cole', 'Dunn', 'Eve'].map((name, index) => ({
    memberId: idOf(10 + index),
    name: `Jo ${name}`,
    doubt: 'banned',
    isCaptain: index === 0,
  }));
  await summarise({
    team: { ...team, doubts, latest: { ...latest, state: 'provisional' } },
    deadline: dueIn(5_000),
  });
  expect(card()).toHaveTextContent(
    /Week 4 deadline.*31 pts.*12th.*Captain Ash is a doubtBanned.*4 players are doubtsBell, Cole, Dunn and 1 more/,
  );

  server.network = 'down';
  await pass(6_000);
  expect(card()).toHaveTextContent(/31 pts/);
  expect(card()).not.toHaveTextContent(/deadline|doubt/);
});

it("draws only the latest of 300 weeks' bars, and charts every rank", async () => {
  const weeks = Array.from({ length: 300 }, (_, index) => ({
    ...latest,
    week: index + 1,
    rank: 3000 - index,
  }));
  server.answer({ [`/fantasy/teams/${row.teamId}`]: { ...row, weeks } });
  await open(`fantasy/team/${row.teamId}`);
  expect(await screen.findByRole('radio', { name: /^Week 300:/ })).toBeChecked();
  expect(screen.getAllByRole('radio').length).toBeLessThan(30);
  expect(screen.getByLabelText(/^Rank by week. Week 1: 3000th.*Week 300: 2701st$/)).toBeOnTheScreen();
});
