import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCalendarOutline,
  IoFileTrayOutline,
  IoPersonCircleOutline,
  IoShieldOutline,
  IoStopwatchOutline,
} from 'react-icons/io5';
import { Link, useLocation } from 'wouter';
import { InboxCount } from '@/features/inbox';
import { useRunsLeague } from '@/shared/football';
import { Wordmark } from '@/shared/ui';

function Item({
  href,
  label,
  icon: Icon,
  children,
}: {
  href: string;
  label: string;
  icon: IconType;
  children?: ReactNode;
}) {
  const [address] = useLocation();
  // Other seasons are reached from League.
  const path = address.startsWith('/seasons/') ? '/league' : address;
  return (
    <Link
      href={href}
      aria-current={path === href || path.startsWith(`${href}/`) ? 'page' : undefined}
      className="relative flex min-h-15 flex-1 flex-col items-center justify-center gap-0.5 text-xs font-semibold text-secondary aria-[current]:text-lime lg:min-h-12 lg:flex-none lg:flex-row lg:justify-start lg:gap-3 lg:rounded-xl lg:px-3 lg:text-base lg:hover:bg-card lg:aria-[current]:bg-lime/13"
    >
      <Icon aria-hidden size={24} />
      {label}
      {children}
    </Link>
  );
}

/** Tabs along the bottom of a phone, and down the side of a wide screen. */
export function Menu() {
  const runsLeague = useRunsLeague();
  return (
    <nav
      aria-label="Console"
      className="fixed inset-x-0 bottom-0 z-10 flex border-t border-raised bg-black pb-[env(safe-area-inset-bottom)] lg:top-0 lg:w-60 lg:flex-col lg:gap-1 lg:border-r lg:border-t-0 lg:p-4"
    >
      <div className="hidden px-1 pb-7 pt-4 lg:block">
        <Wordmark />
      </div>
      <Item href="/" label="Desk" icon={IoStopwatchOutline} />
      <Item href="/matches" label="Matches" icon={IoCalendarOutline} />
      {runsLeague ? (
        <>
          <Item href="/inbox" label="Inbox" icon={IoFileTrayOutline}>
            <span className="absolute left-1/2 top-1 ml-1.5 lg:static lg:ml-auto">
              <InboxCount />
            </span>
          </Item>
          <Item href="/league" label="League" icon={IoShieldOutline} />
        </>
      ) : (
        <Item href="/account" label="Account" icon={IoPersonCircleOutline} />
      )}
    </nav>
  );
}
