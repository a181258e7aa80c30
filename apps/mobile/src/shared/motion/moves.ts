import type { ReactNode } from 'react';

export const RISE = { ms: 300, distance: 12 };
/** `ms` is one way: down to `opacity`, or back up. */
export const PULSE = { ms: 800, opacity: 0.4 };
export const POP = { ms: 600, scale: 1.35 };
export const GLIDE = { ms: 500 };

export interface GlideProps {
  /** Its place in its list. */
  place: number;
  children: ReactNode;
}

export interface MotionProps {
  className?: string;
  children?: ReactNode;
}

export interface PopProps extends MotionProps {
  /** Pops when this changes to a new value other than null. Mounting never pops. */
  trigger: string | number | null | undefined;
}
