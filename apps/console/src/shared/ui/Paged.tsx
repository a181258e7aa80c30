import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface Props<Item> {
  items: readonly Item[];
  step: number;
  /** Gives a keyed `li`. */
  children: (item: Item, index: number) => ReactNode;
}

/** The first `step` items, and a button that adds as many again. */
export function usePaged<Item>(items: readonly Item[], step: number) {
  const [count, setCount] = useState(step);
  const left = items.length - count;
  const more = left > 0 && (
    <Button kind="link" onClick={() => setCount(count + step)}>
      Show more ({left.toLocaleString('en-GB')} left)
    </Button>
  );
  return { shown: items.slice(0, count), more };
}

/** A list that draws `step` rows at a time, so that thousands cost no more than a few. */
export function Paged<Item>({ items, step, children }: Props<Item>) {
  const { shown, more } = usePaged(items, step);
  return (
    <>
      <ul className="rows">{shown.map(children)}</ul>
      {more}
    </>
  );
}
