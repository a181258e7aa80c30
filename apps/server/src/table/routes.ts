import type { Context } from '../context';

export function serveTable(_context: Context) {}
