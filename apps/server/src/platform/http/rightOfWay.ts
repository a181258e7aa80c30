import { setTimeout } from 'node:timers/promises';

/** Far longer than a goal takes to save, unless it is waiting for a lock. */
const LONGEST_WAIT_MS = 150;

/** Holds new work while a score is being saved, since each of the score's queries would wait behind it. */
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

    give: <Result>(work: () => Result) => (saving ? saving.then(work) : work()),
  };
}
