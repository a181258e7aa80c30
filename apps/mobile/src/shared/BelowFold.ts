import type { ReactNode } from 'react';
import { useHasPainted } from './useHasPainted';

/** The part of a screen that only scrolling reveals. It is drawn after the screen's first frame. */
export const BelowFold = ({ children }: { children: ReactNode }) => useHasPainted() && children;
