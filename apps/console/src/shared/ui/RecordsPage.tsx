import type { ComponentProps } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Button } from './Button';
import { Page } from './Page';

type Props = Pick<ComponentProps<typeof Page>, 'title' | 'detail' | 'children'> & {
  add?: { label: string; onClick: () => void };
};

/** One of the pages under League. */
export function RecordsPage({ add, ...page }: Props) {
  const action = add && (
    <Button small icon={IoAdd} aria-label={add.label} className="pr-4" onClick={add.onClick}>
      Add
    </Button>
  );
  return <Page back={{ href: '/league', label: 'League' }} action={action} {...page} />;
}
