import { useLayoutEffect } from 'react';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { Route, useLocation } from 'wouter';
import { Unsaved } from '@/features/desk';
import { SeasonBanner } from '@/features/seasons';
import { CrashGuard, Toast } from '@/shared/ui';
import { useIsCutOff } from '@/state';
import { Menu } from './Menu';
import { Routes } from './Routes';

function CutOffBanner() {
  if (!useIsCutOff()) return null;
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
  const [path] = useLocation();
  useLayoutEffect(() => {
    scrollTo(0, 0);
  }, [path]);

  return (
    <>
      <Menu />
      <main className="pb-[calc(5rem+env(safe-area-inset-bottom))] lg:pb-0 lg:pl-60">
        <div className="sticky top-0 z-10 max-h-[45dvh] overflow-y-auto bg-page">
          <CutOffBanner />
          <Route path="/seasons/:seasonId" nest>
            {({ seasonId }) => <SeasonBanner id={seasonId} />}
          </Route>
          <Unsaved />
        </div>
        <CrashGuard key={path}>
          <Routes />
        </CrashGuard>
        <Toast />
      </main>
    </>
  );
}
