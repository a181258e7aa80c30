import { z } from 'zod';

/** The league's server, as a phone build was given it. Only a development build may do without HTTPS. */
export function checkServerAddress(address: string | undefined, { isRelease }: { isRelease: boolean }) {
  const { data } = z.url({ protocol: isRelease ? /^https$/ : /^https?$/ }).safeParse(address);
  if (data) return data.replace(/\/+$/, '');
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL is ${address ? `"${address}"` : 'missing'}. ` +
      "Set it to the https:// address of the league's server. A release build refuses plain HTTP.",
  );
}
