import type { Context } from '../context';

export function serveOffice(_context: Context) {}
