import { createHmac } from 'node:crypto';

/** Keyed, because anyone who read a plain hash of eight digits, or of an address, could try them all. */
export const digest = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('base64url');
