import { DutyLinks } from './DutyLinks';
import { ReplayLinks } from './ReplayLinks';
import { ResultNote } from './ResultNote';
import type { ShownMatch } from './shownMatch';

/** Stands above every tab. */
export function MatchNotes(shown: ShownMatch) {
  return (
    <>
      <ResultNote {...shown} />
      <ReplayLinks match={shown.match} />
      <DutyLinks {...shown} />
    </>
  );
}
