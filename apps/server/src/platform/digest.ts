import { createHmac, timingSafeEqual } from 'node:crypto';

/** Keyed, because anyone who read a plain hash of eight digits, or of an address, could try them all. */
export const digest = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('base64url');

/** Takes as long wherever the two differ, so that timing tells nothing about the right one. */
export function isSameDigest(given: string, right: string) {
  const [one, other] = [Buffer.from(given), Buffer.from(right)];
  return one.length === other.length && timingSafeEqual(one, other);
}
