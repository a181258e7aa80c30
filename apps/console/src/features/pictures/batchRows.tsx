import { IoImagesOutline } from 'react-icons/io5';
import { IconDisc, MenuRow, useSheets } from '@/shared/ui';
import { useSeason, useSeasonClubs, useSeasonMembers } from '@/state';
import { BatchSheet } from './BatchSheet';
import { uploadCrest, uploadPhoto } from './uploading';

interface Closing {
  onClose: () => void;
}

function CrestsSheet({ onClose }: Closing) {
  const { data, error } = useSeasonClubs();
  const { query } = useSeason();
  const owners = data?.clubs.map(({ id, name, shortName, crestUrl }) => ({
    id,
    label: name,
    names: [name, shortName],
    hasPicture: crestUrl !== null,
  }));
  return (
    <BatchSheet
      noun="crest"
      ownerNoun="club"
      owners={{ data: owners, error }}
      onUpload={(id, file) => uploadCrest(id, file, query)}
      onClose={onClose}
    >
      Name each file after its club, in full or by its short name.
    </BatchSheet>
  );
}

function PhotosSheet({ onClose }: Closing) {
  const { data, error } = useSeasonMembers();
  const owners = data?.members.map(({ id, name, email, memberNo, photoUrl }) => ({
    id,
    label: `${name} · ${memberNo}`,
    names: [name, email, memberNo],
    hasPicture: photoUrl !== null,
  }));
  return (
    <BatchSheet
      noun="photo"
      ownerNoun="member"
      owners={{ data: owners, error }}
      onUpload={uploadPhoto}
      onClose={onClose}
    >
      Name each file after its member: their name, e-mail address or member number.
    </BatchSheet>
  );
}

function BatchRow({ title, opens }: { title: string; opens: typeof CrestsSheet }) {
  const { sheet, open } = useSheets();
  return (
    <>
      <MenuRow
        lead={<IconDisc icon={IoImagesOutline} tone="green" />}
        title={title}
        detail="Several at once, by file name"
        onClick={() => open(opens, {})}
      />
      {sheet}
    </>
  );
}

export const CrestsRow = () => <BatchRow title="Upload crests" opens={CrestsSheet} />;

export const PhotosRow = () => <BatchRow title="Upload photos" opens={PhotosSheet} />;
