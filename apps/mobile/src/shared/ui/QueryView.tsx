import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pulse } from '../motion';
import { ErrorState } from './ErrorState';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Gives a read its four states. Data, however old, beats an error. */
export function QueryView<Data>({ query, skeleton, isEmpty, empty, children }: Props<Data>) {
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Pulse className="gap-3">{skeleton}</Pulse>
    </View>
  );
}
