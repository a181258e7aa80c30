import type { z } from 'zod';
import { logger } from '../log';

/** Reads text from a socket or a disk; undefined unless it is JSON of the given shape. */
export function parseJson<Shape extends z.ZodType>(shape: Shape, text: unknown) {
  if (typeof text !== 'string') return undefined;
  try {
    return shape.parse(JSON.parse(text));
  } catch (error) {
    logger.warn('Reading a stored row or a socket message', error);
    return undefined;
  }
}
