import { isIPv4 } from 'node:net';

/** Whether a host is this computer. A URL puts an IPv6 address in brackets. */
export const isLoopback = (host: string) =>
  isIPv4(host) ? host.startsWith('127.') : ['localhost', '::1', '[::1]'].includes(host.toLowerCase());
