import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { QueryView } from '../ui';
import { Frame, type FrameProps } from './Frame';
import { useScrollToRow } from './useScrollToRow';

export interface RowPlace {
  isFirst: boolean;
  isLast: boolean;
}

interface Props<Data, Row> extends FrameProps {
  /** Scrolls above everything else, from edge to edge. */
  hero?: ReactNode;
  /** Scrolls above the rows, in all four states. */
  above?: ReactNode;
  /** Scrolls under the rows, when there are any. */
  below?: ReactNode;
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  rowsOf: (data: Data) => readonly Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row, place: RowPlace) => ReactNode;
  skeleton: ReactNode;
  empty: ReactNode;
  onEndReached?: () => void;
  /** When this changes, the list starts again from the top. */
  listKey?: string;
  /** Each new object scrolls to the row with that key, as soon as there is one. */
  scrollTo?: { key: string };
}

/** A Screen for a long list. It gives a read its four states, and draws only the rows near those in view. */
export function ListScreen<Data, Row>(props: Props<Data, Row>) {
  const {
    hero,
    above,
    below,
    query,
    rowsOf,
    keyOf,
    renderRow,
    skeleton,
    empty,
    onEndReached,
    listKey,
    scrollTo,
    ...frame
  } = props;
  const rows = query.data === undefined ? [] : rowsOf(query.data);
  const seeking = useScrollToRow<Row>(scrollTo, scrollTo ? rows.map(keyOf).indexOf(scrollTo.key) : -1);
  return (
    <Frame onRefresh={query.refetch} {...frame}>
      {(scrolling) => (
        <FlatList
          key={listKey}
          {...scrolling}
          {...seeking}
          data={rows}
          keyExtractor={keyOf}
          windowSize={5}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          renderItem={({ item, index }) => (
            <View className="px-4">
              {renderRow(item, { isFirst: index === 0, isLast: index === rows.length - 1 })}
            </View>
          )}
          ListHeaderComponent={
            <View className="pb-3">
              {hero}
              {above ? <View className="gap-3 px-4 pt-3">{above}</View> : null}
            </View>
          }
          ListFooterComponent={below && rows.length > 0 ? <View className="px-4 pt-3">{below}</View> : null}
          ListEmptyComponent={
            <View className="px-4">
              <QueryView query={query} skeleton={skeleton}>
                {() => empty}
              </QueryView>
            </View>
          }
        />
      )}
    </Frame>
  );
}

/** One row's slice of a Card, since a ListScreen's rows have no parent to be the card. */
export function CardRow({ isFirst, isLast, children }: RowPlace & { children: ReactNode }) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-t border-raised/60 bg-card',
        isFirst ? 'rounded-t-2xl' : 'border-t-raised',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {children}
    </View>
  );
}
