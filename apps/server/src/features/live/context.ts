import type { Context } from '../../context';
import { createStampSaver } from '../../platform/changes/journal';
import { Audience } from './audience';
import { SlowLane } from './slowLane';
import { Staleness } from './staleness';

export const createLiveContext = (context: Context) => ({
  ...context,
  audience: new Audience(),
  slowLane: new SlowLane(context.afterScores),
  staleness: new Staleness(),
  saveStamp: createStampSaver(context.app, context.db),
});

export type LiveContext = ReturnType<typeof createLiveContext>;
