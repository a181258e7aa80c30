import type { Context } from '../../context';
import { createStampSaver } from '../../platform/changes/journal';
import { Audience } from './audience';
import { Staleness } from './staleness';

export const createLiveContext = (context: Context) => ({
  ...context,
  audience: new Audience(),
  staleness: new Staleness(),
  saveStamp: createStampSaver(context.app, context.db),
});

export type LiveContext = ReturnType<typeof createLiveContext>;
