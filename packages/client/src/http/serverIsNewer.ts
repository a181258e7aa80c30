import { createNanoEvents } from 'nanoevents';
import { logger } from '../log';

const events = createNanoEvents<{ change(): void }>();
let isNewer = false;

/** Whether the server has sent something that only a later release of Floodlit can show. */
export const serverIsNewer = {
  get: () => isNewer,
  subscribe: (listener: () => void) => events.on('change', listener),
  note(source: string) {
    logger.warn(`An unknown value in ${source}`);
    isNewer = true;
    events.emit('change');
  },
};
