import { settingsRoutes } from '@floodlit/league/settings';
import { uploadRoutes } from '@floodlit/league/uploads';
import { IoImageOutline, IoTrophyOutline } from 'react-icons/io5';
import { IconDisc, MenuRow, Picture, useSheets } from '@/shared/ui';
import { save, useRead } from '@/state';
import { PictureSheet } from './PictureSheet';
import { uploadLogo } from './uploading';

/** On white, as the app and e-mails show it. */
export const Logo = ({ url, size }: { url: string | null; size: number }) => (
  <span className="shrink-0 rounded-xl bg-white p-1 text-page">
    <Picture url={url} size={size} className="object-contain">
      <IoTrophyOutline className="size-full scale-50" />
    </Picture>
  </span>
);

const useLogoUrl = () => useRead(settingsRoutes.read).data?.logoUrl ?? null;

function LogoSheet({ onClose }: { onClose: () => void }) {
  const url = useLogoUrl();
  return (
    <PictureSheet
      title="League’s logo"
      url={url}
      preview={<Logo url={url} size={88} />}
      onUpload={uploadLogo}
      onRemove={() => save(uploadRoutes.removeLogo, {}, 'The logo')}
      onClose={onClose}
    >
      It shows on sign-in, the Pass and e-mails, always on white. A square one fits best.
    </PictureSheet>
  );
}

export function LogoRow() {
  const url = useLogoUrl();
  const { sheet, open } = useSheets();
  return (
    <>
      <MenuRow
        lead={url ? <Logo url={url} size={32} /> : <IconDisc icon={IoImageOutline} />}
        title="Logo"
        detail={url ? 'On sign-in, the Pass and e-mails' : 'Not set'}
        onClick={() => open(LogoSheet, {})}
      />
      {sheet}
    </>
  );
}
