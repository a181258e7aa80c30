import { exportRoutes } from '@floodlit/league/exports';
import {
  IoCalendarOutline,
  IoCloudDownloadOutline,
  IoPeopleOutline,
  IoPodiumOutline,
  IoShieldOutline,
  IoStatsChartOutline,
} from 'react-icons/io5';
import { IconDisc, MenuRow, RecordsPage, TwoLines } from '@/shared/ui';
import { api, useSeason } from '@/state';
import { DownloadButton } from './DownloadButton';

const FILES = [
  {
    file: 'members',
    title: 'Members',
    detail: 'With their e-mail addresses',
    icon: IoPeopleOutline,
    tone: 'lime',
  },
  { file: 'clubs', title: 'Clubs', detail: 'Names and short names', icon: IoShieldOutline, tone: 'cyan' },
  {
    file: 'fixtures',
    title: 'Fixtures',
    detail: 'With their results',
    icon: IoCalendarOutline,
    tone: 'green',
  },
  { file: 'table', title: 'Table', detail: 'With any deductions', icon: IoPodiumOutline, tone: 'yellow' },
  { file: 'stats', title: 'Stats', detail: 'Each player’s totals', icon: IoStatsChartOutline, tone: 'link' },
] as const;

export const ExportRow = () => (
  <MenuRow
    href="/league/export"
    lead={<IconDisc icon={IoCloudDownloadOutline} tone="link" />}
    title="Export"
    detail="To a spreadsheet"
  />
);

export function ExportPage() {
  const { name, query } = useSeason();
  return (
    <RecordsPage title="Export">
      <ul className="rows">
        {FILES.map(({ file, title, detail, icon, tone }) => (
          <li key={file} className="row flex-wrap">
            <IconDisc icon={icon} tone={tone} />
            <TwoLines title={title} detail={detail} />
            <DownloadButton
              small
              aria-label={`Download the ${file} as CSV`}
              fileName={`${file} ${name}`}
              read={() => api.call(exportRoutes[file], { query })}
            >
              <span className="max-[359px]:hidden">CSV</span>
            </DownloadButton>
          </li>
        ))}
      </ul>
      <p className="text-sm text-secondary">
        Each opens in Excel, Numbers or Google Sheets. To change many members, clubs or fixtures at once, edit
        the file and import it again.
      </p>
    </RecordsPage>
  );
}
