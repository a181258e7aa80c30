/** What `inWorker` can run, each loaded on first use. A task takes and gives plain data, and has no database. */
const TASKS = {
  generateSchedule: async () => (await import('@floodlit/league/schedule')).generateSchedule,
  readSheet: async () => (await import('../features/imports/sheet')).readSheet,
  readFixtures: async () => (await import('../features/imports/fixtureRows')).readFixtures,
};

export type TaskName = keyof typeof TASKS;
type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
export type InputOf<Name extends TaskName> = Parameters<Task<Name>>[0];
export type ResultOf<Name extends TaskName> = Awaited<ReturnType<Task<Name>>>;

export default async function runTask({ name, input }: { name: TaskName; input: never }) {
  const task = await TASKS[name]();
  return task(input);
}
