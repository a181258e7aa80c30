import type { ComponentType, ReactNode } from 'react';
import { create } from 'zustand';
import { lazily, type LazyOptions } from '@/shared/lazily';
import type * as laterFeatures from './laterFeatures';

type Exports = typeof laterFeatures;

const useIsDownloaded = create(() => false);

async function download() {
  const features = await import('./laterFeatures');
  useIsDownloaded.setState(true);
  return features;
}

/** Holds later components back until something else has downloaded them, unless they may start that `atOnce`. */
export function OnceDownloaded({ atOnce, children }: { atOnce?: boolean; children: ReactNode }) {
  return (useIsDownloaded() || atOnce) && children;
}

/** A component of a feature that Home doesn't need, by its exported name. */
export const later = <Name extends keyof Exports>(name: Name, options?: LazyOptions) =>
  lazily(async () => (await download())[name] as ComponentType, options) as Exports[Name];
