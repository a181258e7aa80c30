import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardRow, type RowPlace } from './ListScreen';

export interface Grouped<Group, Item> extends RowPlace {
  group: Group;
  item: Item;
}

/** Lays groups end to end as a ListScreen's rows, each knowing its group and its place in it. */
export const inGroups = <Group, Item>(groups: readonly Group[], itemsOf: (group: Group) => readonly Item[]) =>
  groups.flatMap((group) =>
    itemsOf(group).map((item, index, { length }): Grouped<Group, Item> => ({
      group,
      item,
      isFirst: index === 0,
      isLast: index === length - 1,
    })),
  );

interface Props {
  place: RowPlace;
  heading: ReactNode;
  children: ReactNode;
}

/** A row of its group's card. The first carries the heading. */
export function GroupRow({ place: { isFirst, isLast }, heading, children }: Props) {
  return (
    <View className={isLast ? 'gap-2 pb-4' : 'gap-2'}>
      {isFirst && heading}
      <CardRow isFirst={isFirst} isLast={isLast}>
        {children}
      </CardRow>
    </View>
  );
}
