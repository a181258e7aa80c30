import type { Context } from '../context';

export function serveAlerts(_context: Context) {}
