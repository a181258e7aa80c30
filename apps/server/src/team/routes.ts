import type { Context } from '../context';

export function serveTeam(_context: Context) {}
