import { useLayoutEffect } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { useLocation, useRoute } from 'wouter';
import { Unsaved } from '@/features/desk';
import { AddressPrompt } from '@/features/league';
import { SeasonBanner } from '@/features/seasons';
import { useRunsLeague } from '@/shared/football';
import { BannersContext, CrashGuard, Toast } from '@/shared/ui';
import { SeasonContext, useIsOffline } from '@/state';
import { Menu } from './Menu';
import { Routes } from './Routes';

function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <p
      role="status"
      data-testid="offline-banner"
      className="flex items-center justify-center gap-2 bg-yellow/13 px-4 py-1.5 text-sm font-semibold text-yellow"
    >
      <IoCloudOfflineOutline aria-hidden size={18} />
      Offline · reconnecting
    </p>
  );
}

export function Pages() {
  const runsLeague = useRunsLeague();
  const [path] = useLocation();
  useLayoutEffect(() => {
    scrollTo(0, 0);
  }, [path]);

  const [, params] = useRoute('/seasons/:seasonId/*?');
  const banners = (
    <>
      <OfflineBanner />
      {params && <SeasonBanner id={params.seasonId} />}
      {/* These belong to the current season, whichever the page shows. */}
      <SeasonContext value={null}>
        <Unsaved />
      </SeasonContext>
    </>
  );

  return (
    <>
      <Menu />
      <main className="pb-[calc(5rem+env(safe-area-inset-bottom))] lg:pb-0 lg:pl-60">
        {runsLeague && <AddressPrompt />}
        <CrashGuard key={path}>
          <BannersContext value={banners}>
            <Routes />
          </BannersContext>
        </CrashGuard>
        <Toast />
      </main>
    </>
  );
}
