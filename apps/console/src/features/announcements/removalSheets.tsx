import { announcementRoutes, type Announcement } from '@floodlit/league/notices';
import { ConfirmSheet } from '@/shared/ui';
import { save } from '@/state';

interface Props {
  announcement: Announcement;
  onClose: () => void;
}

export function UnpinSheet({ announcement, onClose }: Props) {
  const { id, title, body, audience, clubId, pinnedUntil } = announcement;
  const unpinned = { title, body, audience, clubId, pinnedUntil: null, seen: { title, body, pinnedUntil } };
  return (
    <ConfirmSheet
      title="Take it off Home?"
      detail={title}
      action="Unpin"
      kind="primary"
      done="Announcement unpinned"
      onConfirm={() =>
        save(announcementRoutes.save, { params: { id }, body: unpinned }, `Unpinning ${title}`)
      }
      onClose={onClose}
    >
      It stays among the notices of the members who got it.
    </ConfirmSheet>
  );
}

export function WithdrawSheet({ announcement: { id, title }, onClose }: Props) {
  return (
    <ConfirmSheet
      title="Withdraw it?"
      detail={title}
      action="Withdraw"
      done="Announcement withdrawn"
      onConfirm={() => save(announcementRoutes.withdraw, { params: { id } }, `Withdrawing ${title}`)}
      onClose={onClose}
    >
      It leaves the app, and no more e-mails go. Those already sent can’t be called back.
    </ConfirmSheet>
  );
}
