import type { z } from 'zod';

type Path = readonly PropertyKey[];
type Parts = Record<PropertyKey, unknown>;

const valueAt = (value: unknown, path: Path) =>
  path.reduce((part, key) => (part as Parts | undefined)?.[key], value);

/** What to leave out if an issue is a word that this release doesn't know. An empty path is the whole value. */
function spoiledBy(issue: z.core.$ZodIssue, value: unknown): Path[] {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') return issue.keys.map((key) => [...path, key]);
  if (issue.code === 'invalid_key') return issue.issues[0]?.code === 'invalid_value' ? [path] : [];
  const isChoice = issue.code === 'invalid_value' || issue.code === 'invalid_union';
  if (!isChoice || typeof valueAt(value, path) !== 'string') return [];
  return [path.slice(0, path.findLastIndex((key) => typeof key === 'number') + 1)];
}

function without(value: unknown, paths: Path[]): unknown {
  if (paths.length === 0) return value;
  const kept = Object.entries(value as Parts).flatMap(([key, part]): [string, unknown][] => {
    const inside = paths.filter(([first]) => String(first) === key).map((path) => path.slice(1));
    return inside.some((path) => path.length === 0) ? [] : [[key, without(part, inside)]];
  });
  return Array.isArray(value) ? kept.map(([, part]) => part) : Object.fromEntries(kept);
}

/**
 * Validates an answer, a socket message or a saved read, leaving out each row of a list that holds an enum
 * value from a later release. `hasUnknown` says that there was one, even where no row could take the blame.
 */
export function parseKnown<Shape extends z.ZodType>(shape: Shape, value: unknown) {
  const whole = shape.safeParse(value);
  const spoiled = whole.error?.issues.flatMap((issue) => spoiledBy(issue, value)) ?? [];
  const canMend = spoiled.length > 0 && spoiled.every((path) => path.length > 0);
  return { ...(canMend ? shape.safeParse(without(value, spoiled)) : whole), hasUnknown: spoiled.length > 0 };
}
