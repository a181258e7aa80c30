import type { PasswordLink } from '@floodlit/league/accounts';

/** An e-mailed link opens the web app, never the installed one. */
export const usePasswordLink = (): (PasswordLink & { close: () => void }) | null => null;
