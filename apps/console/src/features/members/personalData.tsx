import { FORMER_MEMBER, type Member } from '@floodlit/league/accounts';
import { erasureRoutes } from '@floodlit/league/erasure';
import { ConfirmSheet, saveAsFile } from '@/shared/ui';
import { api, save } from '@/state';

interface Props {
  member: Pick<Member, 'id' | 'name' | 'email'>;
  onClose: () => void;
}

export function DownloadDataSheet({ member: { id, name }, onClose }: Props) {
  async function download() {
    const data = await api.call(erasureRoutes.memberData, { params: { id } });
    saveAsFile(`${name}.json`, new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' }));
  }
  return (
    <ConfirmSheet
      kind="primary"
      title="Download their data"
      detail={name}
      action="Download"
      done="Data downloaded"
      onConfirm={download}
      onClose={onClose}
    >
      One file with all that the league holds about them. It has the private notes by and about them, so read
      it before passing it on.
    </ConfirmSheet>
  );
}

export function EraseSheet({ member: { id, name, email }, onClose }: Props) {
  return (
    <ConfirmSheet
      title={`Erase ${name}?`}
      detail={email}
      action="Erase for good"
      done="Member erased"
      effects={[
        'Their name, address, number, photo, notes and bans go from every season, and from the history.',
        `Their matches keep a “${FORMER_MEMBER}”, so no score, table or rank changes.`,
        'They are signed out everywhere.',
      ]}
      onConfirm={() => save(erasureRoutes.erase, { params: { id } }, 'The erasure')}
      onClose={onClose}
    >
      This can’t be undone. Backups made earlier still hold their data.
    </ConfirmSheet>
  );
}
