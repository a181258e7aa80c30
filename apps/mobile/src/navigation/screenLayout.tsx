import { ScreenReads } from '@floodlit/hooks/reads';
import type { ReactNode } from 'react';

/** Gives each screen its own "last synced". A navigator calls this, where it would mount a component. */
export const screenLayout = ({ children }: { children: ReactNode }) => <ScreenReads>{children}</ScreenReads>;
