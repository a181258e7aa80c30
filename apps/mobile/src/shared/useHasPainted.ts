import { useEffect, useState } from 'react';

/** False for the first frame, so that what can wait doesn't hold up what can't. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
