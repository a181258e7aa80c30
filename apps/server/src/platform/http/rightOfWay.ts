import { setTimeout } from 'node:timers/promises';

/** Far longer than a goal takes to save, unless it is waiting for a lock. */
const LONGEST_WAIT_MS = 150;

/** Holds new reads while a score is being saved, since each of its queries would otherwise wait behind them. */
export function createRightOfWay() {
  let saving: Promise<unknown> | undefined;

  return {
    take: <Result>(save: Promise<Result>) => {
      const own = Promise.race([
        Promise.allSettled([save, saving]),
        setTimeout(LONGEST_WAIT_MS, null, { ref: false }),
      ]);
      saving = own;
      void own.then(() => {
        if (saving === own) saving = undefined;
      });
      return save;
    },

    give: <Result>(read: () => Result) => (saving ? saving.then(read) : read()),
  };
}
