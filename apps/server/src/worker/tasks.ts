// What `inWorker` can run. Each takes and gives plain data, and has no database.
import { readSheet } from '../features/imports/sheet';

const TASKS = { readSheet };

export type TaskName = keyof typeof TASKS;
export type InputOf<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type ResultOf<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export default function runTask({ name, input }: { name: TaskName; input: never }) {
  return TASKS[name](input);
}
