import { startTransition, useEffect, useState } from 'react';

/** False for the first frame, so that what can wait doesn't hold up what can't. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // A transition is drawn in slices, between which a tap or a goal gets through.
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
