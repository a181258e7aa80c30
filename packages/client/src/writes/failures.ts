/** What a form can do with an error that `send` gave it. */
interface Failure {
  /** Lists the write as refused, for an author who has left its form. */
  keep: () => void;
  /** Resolves when the same record is next saved, which leaves nothing to say. */
  madeGood: Promise<void>;
}

export const failures = new WeakMap<Error, Failure>();
