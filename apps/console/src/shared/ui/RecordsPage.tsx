import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { IoAdd } from 'react-icons/io5';
import { useSeason } from '@/state';
import { Button } from './Button';
import { Page } from './Page';

interface Props {
  title: string;
  detail?: string;
  /** Its records belong to no one season, so the heading names none. */
  allSeasons?: boolean;
  wide?: boolean;
  add?: { label: string; text?: string; onClick: () => void };
  children: ReactNode;
}

/** One of the pages under League, or under a draft or a closed season. */
export function RecordsPage({ add, detail, allSeasons, ...page }: Props) {
  const { name, state } = useSeason();
  const action = add && state !== 'closed' && (
    <Button small icon={IoAdd} aria-label={add.label} className="pr-4" onClick={add.onClick}>
      {add.text ?? 'Add'}
    </Button>
  );
  return (
    <Page
      back={{ href: '/league', label: state === 'current' ? 'League' : name }}
      detail={compact([!allSeasons && name, detail]).join(' · ')}
      action={action}
      {...page}
    />
  );
}
