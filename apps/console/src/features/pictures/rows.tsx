import type { Member } from '@floodlit/league/accounts';
import type { Club } from '@floodlit/league/clubs';
import { uploadRoutes } from '@floodlit/league/uploads';
import { IoImageOutline } from 'react-icons/io5';
import { Crest } from '@/shared/football';
import { Avatar, IconDisc, MenuRow, type OpenSheet } from '@/shared/ui';
import { save, useClubs, useSeason, useSeasonMembers } from '@/state';
import { PictureSheet } from './PictureSheet';
import { uploadCrest, uploadPhoto } from './uploading';

function CrestSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const club = useClubs().clubOf(id);
  const { query, name } = useSeason();
  return (
    <PictureSheet
      title="Crest"
      detail={club.name}
      url={club.crestUrl}
      preview={<Crest club={club} size={96} />}
      onUpload={(file) => uploadCrest(id, file, query)}
      onRemove={() => save(uploadRoutes.removeCrest, { params: { id }, query }, 'A crest')}
      onClose={onClose}
    >
      For {name}: other seasons keep their own. Without one, the club wears a shield in its colours.
    </PictureSheet>
  );
}

function PhotoSheet({ opened, onClose }: { opened: Member; onClose: () => void }) {
  const { id } = opened;
  const member = useSeasonMembers().data?.members.find((each) => each.id === id) ?? opened;
  return (
    <PictureSheet
      title="Photo"
      detail={member.name}
      url={member.photoUrl}
      preview={<Avatar member={member} size={96} />}
      onUpload={(file) => uploadPhoto(id, file)}
      onRemove={() => save(uploadRoutes.removePhoto, { params: { id } }, 'A photo')}
      onClose={onClose}
    >
      It shows on their Pass and beside their name. Only members can see an uploaded photo.
    </PictureSheet>
  );
}

const PictureRow = ({ url, ...row }: { title: string; url: string | null; onClick: () => void }) => (
  <MenuRow
    lead={<IconDisc icon={IoImageOutline} tone="green" />}
    detail={url ? 'Replace or remove it' : 'Upload one'}
    {...row}
  />
);

export const CrestRow = ({ club, open }: { club: Club; open: OpenSheet }) => (
  <PictureRow title="Crest" url={club.crestUrl} onClick={() => open(CrestSheet, { id: club.id })} />
);

export const PhotoRow = ({ member, open }: { member: Member; open: OpenSheet }) => (
  <PictureRow title="Photo" url={member.photoUrl} onClick={() => open(PhotoSheet, { opened: member })} />
);
