import type { Context } from '../context';

export function servePlayers(_context: Context) {}
