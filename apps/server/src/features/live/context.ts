import type { Context } from '../../context';
import type { Audience } from './audience';

export type LiveContext = Context & { audience: Audience };
