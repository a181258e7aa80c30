/** What a form can do with an error that `send` gave it. */
interface Failure {
  /** Lists the write as refused, for an author who has left its form. */
  keep: () => void;
  /** Whether the same record has been saved since, so that there is nothing left to say. */
  isMadeGood: () => boolean;
}

export const failures = new WeakMap<Error, Failure>();
