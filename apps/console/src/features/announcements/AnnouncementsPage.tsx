import { dayAndTime, dayLabel } from '@floodlit/league/calendar';
import { announcementRoutes, type Announcement } from '@floodlit/league/notices';
import { IoCreateOutline, IoMegaphoneOutline, IoPinOutline } from 'react-icons/io5';
import {
  Button,
  counted,
  Empty,
  Loaded,
  Paged,
  Pill,
  RecordsPage,
  useSheets,
  type OpenSheet,
} from '@/shared/ui';
import { useClubs, useRead, useTimeZone } from '@/state';
import { AUDIENCE_NAMES, unlessPassed } from './announcement';
import { AnnouncementSheet } from './AnnouncementSheet';
import { UnpinSheet, WithdrawSheet } from './removalSheets';

function Row({ announcement, open }: { announcement: Announcement; open: OpenSheet }) {
  const { title, body, audience, clubId, pinnedUntil, createdAt, reach } = announcement;
  const timeZone = useTimeZone();
  const club = useClubs().clubs.find(({ id }) => id === clubId);
  const pinEnd = unlessPassed(pinnedUntil);
  const action = (name: string, Sheet: typeof WithdrawSheet) => (
    <Button
      small
      kind="secondary"
      className="flex-auto"
      aria-label={`${name} ${title}`}
      onClick={() => open(Sheet, { announcement })}
    >
      {name}
    </Button>
  );
  return (
    <li className="flex flex-wrap items-center gap-3 p-4">
      <div className="grid min-w-0 flex-1 grid-cols-1 justify-items-start gap-1 [overflow-wrap:anywhere]">
        {pinEnd && (
          <Pill tone="lime" icon={IoPinOutline}>
            Pinned until {dayLabel(pinEnd, timeZone)}
          </Pill>
        )}
        <h2 className="font-bold leading-snug">{title}</h2>
        <p className="line-clamp-3 text-sm text-secondary">{body}</p>
        <p className="text-xs text-quiet">
          {club?.name ?? AUDIENCE_NAMES[audience]} · {counted(reach, 'member')} ·{' '}
          {dayAndTime(createdAt, timeZone)}
        </p>
      </div>
      <div className="flex w-full flex-wrap gap-2 sm:w-auto">
        {pinEnd && action('Unpin', UnpinSheet)}
        {action('Edit', AnnouncementSheet)}
        {action('Withdraw', WithdrawSheet)}
      </div>
    </li>
  );
}

export function AnnouncementsPage() {
  const { sheet, open } = useSheets();
  const answer = useRead(announcementRoutes.list);
  return (
    <RecordsPage
      allSeasons
      title="Announcements"
      detail={answer.data && `${answer.data.announcements.length} sent`}
    >
      <Button icon={IoCreateOutline} className="sm:self-start" onClick={() => open(AnnouncementSheet, {})}>
        Write an announcement
      </Button>
      <Loaded answer={answer}>
        {({ announcements }) =>
          announcements.length > 0 ? (
            <Paged items={announcements} step={20}>
              {(announcement) => <Row key={announcement.id} announcement={announcement} open={open} />}
            </Paged>
          ) : (
            <Empty icon={IoMegaphoneOutline} title="Nothing announced yet">
              Tell everyone, one club or the captains. It reaches them in the app and by e-mail.
            </Empty>
          )
        }
      </Loaded>
      {sheet}
    </RecordsPage>
  );
}
