import type { Context } from '../context';

export function serveFantasy(_context: Context) {}
