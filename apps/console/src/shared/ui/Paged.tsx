import { useState, type ReactNode } from 'react';
import { Button } from './Button';

interface Props<Item> {
  items: readonly Item[];
  step: number;
  /** Gives a keyed `li`. */
  children: (item: Item, index: number) => ReactNode;
}

/** A list that draws `step` rows at a time, so that thousands cost no more than a few. */
export function Paged<Item>({ items, step, children }: Props<Item>) {
  const [shown, setShown] = useState(step);
  const left = items.length - shown;
  return (
    <>
      <ul className="rows">{items.slice(0, shown).map(children)}</ul>
      {left > 0 && (
        <Button kind="link" onClick={() => setShown(shown + step)}>
          Show more ({left.toLocaleString('en-GB')} left)
        </Button>
      )}
    </>
  );
}
