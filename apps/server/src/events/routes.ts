import type { Context } from '../context';

export function serveEvents(_context: Context) {}
