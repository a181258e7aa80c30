import type { ComponentType } from 'react';
import { lazily, type LazyOptions } from '@/shared/lazily';
import type * as laterFeatures from './laterFeatures';

type Exports = typeof laterFeatures;

/** A component of a feature that Home doesn't need, by its exported name. */
export const later = <Name extends keyof Exports>(name: Name, options?: LazyOptions) =>
  lazily(async () => (await import('./laterFeatures'))[name] as ComponentType, options) as Exports[Name];
