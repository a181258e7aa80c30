import type { z } from 'zod';

/** Reads text from a socket or a disk; undefined unless it is JSON of the given shape. */
export function parseJson<Shape extends z.ZodType>(shape: Shape, text: unknown) {
  if (typeof text !== 'string') return undefined;
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
