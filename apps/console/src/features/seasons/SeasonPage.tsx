import { officeRoutes } from '@floodlit/league/office';
import {
  IoCalendarOutline,
  IoCloudUploadOutline,
  IoPeopleOutline,
  IoPodiumOutline,
  IoRepeat,
  IoShieldOutline,
  IoShuffle,
} from 'react-icons/io5';
import { Link, useLocation } from 'wouter';
import { Button, buttonLook, ConfirmSheet, counted, IconDisc, MenuRow, Page, useSheets } from '@/shared/ui';
import { save, useCurrentSeason, useSeason, useSeasonMatches, useSeasonMembers } from '@/state';
import { GENERATE_PATH } from '@/features/schedule';
import { ExportRow } from '@/features/export';
import { BACK_TO_SEASONS } from './OtherSeason';
import { RulesRow } from './Rules';

function DiscardSheet({ onClose }: { onClose: () => void }) {
  const { id } = useSeason();
  const [, navigate] = useLocation();
  async function discard() {
    await save(officeRoutes.discardDraft, { params: { id } }, 'Discarding the draft');
    navigate(BACK_TO_SEASONS.href, { replace: true });
  }
  return (
    <ConfirmSheet
      title="Discard this draft?"
      action="Discard"
      done="Draft discarded"
      effects={[
        'Deletes its list of clubs, its registrations, fixtures and rules.',
        'Keeps any accounts that were made for it, with no club.',
      ]}
      onConfirm={discard}
      onClose={onClose}
    >
      This can’t be undone. {useCurrentSeason().name} stays as it is.
    </ConfirmSheet>
  );
}

/** The way in to a draft's or a closed season's records. */
export function SeasonPage() {
  const { name, state } = useSeason();
  const isDraft = state === 'draft';
  const { clubs, members } = useSeasonMembers().data ?? {};
  const matches = useSeasonMatches().data;
  const { sheet, open } = useSheets();
  return (
    <Page title={name} detail={isDraft ? 'Members don’t see it yet' : 'As it ended'} back={BACK_TO_SEASONS}>
      <ul className="rows">
        {isDraft ? (
          <MenuRow
            href="/league/returning"
            lead={<IconDisc icon={IoRepeat} tone="yellow" />}
            title="Who returns"
            detail="From this season and earlier ones"
          />
        ) : (
          <MenuRow
            href="/league/table"
            lead={<IconDisc icon={IoPodiumOutline} tone="yellow" />}
            title="Table"
            detail="The final standings"
          />
        )}
        <MenuRow
          href="/league/clubs"
          lead={<IconDisc icon={IoShieldOutline} tone="cyan" />}
          title="Clubs"
          detail={clubs && counted(clubs.length, 'club')}
        />
        <MenuRow
          href="/league/members"
          lead={<IconDisc icon={IoPeopleOutline} />}
          title="Members"
          detail={members && counted(members.filter(({ clubId }) => clubId).length, 'player')}
        />
        <MenuRow
          href="/matches"
          lead={<IconDisc icon={IoCalendarOutline} tone="green" />}
          title="Matches"
          detail={matches && counted(matches.length, 'match', 'matches')}
        />
        {isDraft && (
          <MenuRow
            href={GENERATE_PATH}
            lead={<IconDisc icon={IoShuffle} />}
            title="Generate fixtures"
            detail="A fair season on both arenas"
          />
        )}
        {isDraft && (
          <MenuRow
            href="/league/import"
            lead={<IconDisc icon={IoCloudUploadOutline} tone="link" />}
            title="Import"
            detail="From a spreadsheet into this draft"
          />
        )}
        <ExportRow />
        <RulesRow />
      </ul>
      {isDraft && (
        <div className="grid gap-2 sm:grid-cols-2">
          <Link href="/league/opening" className={buttonLook('primary')}>
            Review and open
          </Link>
          <Button kind="danger" onClick={() => open(DiscardSheet, {})}>
            Discard the draft
          </Button>
        </div>
      )}
      {sheet}
    </Page>
  );
}
