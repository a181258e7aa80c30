import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ClubFilter, PositionFilter } from '@/shared/filters';
import { Sheet } from '@/shared/sheet';
import { Button } from '@/shared/ui';
import { FilterButton } from '@/shared/ui/FilterButton';
import type { DirectoryFilters } from './useDirectory';

interface Props {
  filters: DirectoryFilters;
  onApply: (filters: DirectoryFilters) => void;
}

/** The Filters button, and the sheet that it opens. */
export function DirectoryFilterSheet({ filters, onApply }: Props) {
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(filters);

  function start() {
    Keyboard.dismiss();
    setDraft(filters);
    setOpen(true);
  }

  function apply() {
    onApply(draft);
    setOpen(false);
  }

  return (
    <>
      <FilterButton active={Object.values(filters).filter(Boolean).length} onPress={start} />
      <Sheet
        open={open}
        title="Filter members"
        onClose={() => setOpen(false)}
        action={<Button label="Apply" onPress={apply} />}
      >
        <PositionFilter value={draft.position} onChange={(position) => setDraft({ ...draft, position })} />
        <ClubFilter value={draft.clubId} onChange={(clubId) => setDraft({ ...draft, clubId })} />
      </Sheet>
    </>
  );
}
