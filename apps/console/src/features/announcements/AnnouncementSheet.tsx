import { dayLabel } from '@floodlit/league/calendar';
import {
  AnnouncementDetails,
  announcementRoutes,
  type Announcement,
  type AnnouncementAudience,
} from '@floodlit/league/notices';
import { instantAt } from '@floodlit/league/zoned';
import { millisecondsInWeek } from 'date-fns/constants';
import { IoMegaphoneOutline, IoPeopleOutline } from 'react-icons/io5';
import {
  CheckField,
  ChoiceField,
  ClubField,
  EditSheet,
  LongTextField,
  TextField,
  useRecordId,
} from '@/shared/forms';
import { counted, Callout } from '@/shared/ui';
import { api, feed, save, useRead, useTimeZone } from '@/state';
import { AUDIENCE_NAMES, unlessPassed } from './announcement';

function AudienceFields({ audience, clubId }: { audience: AnnouncementAudience; clubId: string }) {
  const sizes = useRead(announcementRoutes.list).data?.audiences;
  const isToClub = audience === 'club';
  return (
    <>
      <ChoiceField
        name="audience"
        label="To"
        options={AUDIENCE_NAMES}
        hint={audience === 'captains' ? 'Vice-captains too.' : undefined}
      />
      {isToClub && <ClubField label="Club" />}
      {sizes && (!isToClub || clubId) && (
        <Callout tone="cyan" icon={IoPeopleOutline}>
          It will reach {counted(isToClub ? (sizes.clubs[clubId] ?? 0) : sizes[audience], 'member')}.
        </Callout>
      )}
    </>
  );
}

export function AnnouncementSheet({
  announcement,
  onClose,
}: {
  announcement?: Announcement;
  onClose: () => void;
}) {
  const id = useRecordId(announcement);
  const timeZone = useTimeZone();
  const dateOf = (moment: string | number) => dayLabel(moment, timeZone, 'yyyy-MM-dd');

  /** The end of that day in the league. For a day that has passed it is empty, which the schema refuses. */
  const endOf = (date: string) => unlessPassed(instantAt(`${date}T23:59`, timeZone)) ?? '';

  /** A pin that was left alone is given back exactly, even one that has run out. */
  function pinOf(date: string | false, stored?: Announcement) {
    const pin = unlessPassed(stored?.pinnedUntil);
    if (date === (pin !== null && dateOf(pin))) return stored?.pinnedUntil;
    return date === false ? null : endOf(date);
  }

  return (
    <EditSheet
      title={announcement ? 'Edit announcement' : 'New announcement'}
      detail={announcement ? 'The app shows the change. Nobody is told again.' : 'In the app and by e-mail'}
      action={announcement ? 'Save changes' : 'Send announcement'}
      done={announcement ? 'Announcement saved' : 'Announcement sent'}
      schema={AnnouncementDetails}
      record={announcement}
      watched={['title', 'body', 'pinnedUntil']}
      reload={async () =>
        (await api.call(announcementRoutes.list)).announcements.find((each) => each.id === id)
      }
      toValues={(stored) => {
        const pin = unlessPassed(stored?.pinnedUntil);
        return {
          audience: stored?.audience ?? 'everyone',
          clubId: stored?.clubId ?? '',
          title: stored?.title ?? '',
          body: stored?.body ?? '',
          wantsPin: pin !== null,
          pinnedUntil: dateOf(pin ?? feed.clock.now() + millisecondsInWeek),
        };
      }}
      read={({ wantsPin, ...typed }, stored) => ({
        ...typed,
        clubId: (typed.audience === 'club' && typed.clubId) || null,
        pinnedUntil: pinOf(wantsPin && typed.pinnedUntil, stored),
      })}
      onSubmit={(body) => save(announcementRoutes.save, { params: { id }, body }, body.title)}
      onClose={onClose}
    >
      {({ audience, clubId, wantsPin, pinnedUntil }) => {
        const end = endOf(pinnedUntil);
        return (
          <>
            {!announcement && <AudienceFields audience={audience} clubId={clubId} />}
            <TextField name="title" label="Title" icon={IoMegaphoneOutline} />
            <LongTextField name="body" label="Message" />
            <CheckField name="wantsPin">
              <span className="flex-1">Pin on Home</span>
            </CheckField>
            {wantsPin && (
              <TextField
                name="pinnedUntil"
                type="date"
                label="Pinned until"
                hint={end && `It leaves Home at the end of ${dayLabel(end, timeZone)}.`}
                errorText="Choose today or a later day."
              />
            )}
          </>
        );
      }}
    </EditSheet>
  );
}
