import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

/** Time for the rows just drawn to be measured. */
const LAYOUT_MS = 50;

/** A FlatList's props for bringing the row at `index` to the middle, once for each `request`. It waits while `index` is -1. */
export function useScrollToRow<Row>(request: object | undefined, index: number) {
  const list = useRef<FlatList<Row>>(null);
  const served = useRef<object>(undefined);
  const [misses, setMisses] = useState(0);

  useEffect(() => {
    if (index < 0 || served.current === request) return;
    const timer = setTimeout(() => {
      served.current = request;
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [request, index, misses]);

  return {
    ref: list,
    // The row isn't drawn until the list has scrolled near it.
    onScrollToIndexFailed({ averageItemLength }: { averageItemLength: number }) {
      list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
      served.current = undefined;
      setMisses((count) => count + 1);
    },
  };
}
