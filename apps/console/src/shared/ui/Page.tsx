import { clsx } from 'clsx';
import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'wouter';
import { ROUND_CONTROL } from './Button';

interface SectionProps {
  title: string;
  detail?: ReactNode;
  children: ReactNode;
}

interface PageProps extends SectionProps {
  back?: { href: string; label: string };
  action?: ReactNode;
  /** Has two columns on a wide screen. */
  wide?: boolean;
}

/** What every page keeps in view. It sits below the heading, so that it can't cover it at any scroll. */
export const BannersContext = createContext<ReactNode>(null);

export function Page({ title, detail, back, action, wide, children }: PageProps) {
  const banners = use(BannersContext);
  useEffect(() => {
    document.title = `${title} · Floodlit console`;
  }, [title]);
  return (
    <div
      className={clsx('mx-auto flex flex-col gap-4 p-4 lg:gap-6 lg:p-8', wide ? 'max-w-6xl' : 'max-w-3xl')}
    >
      <header className="flex min-h-11 items-center gap-1">
        {back && (
          <Link
            href={back.href}
            aria-label={`Back to ${back.label}`}
            className={clsx(ROUND_CONTROL, '-ml-3')}
          >
            <IoChevronBack aria-hidden size={24} />
          </Link>
        )}
        <div
          className={clsx(
            'flex flex-1 flex-wrap items-baseline justify-between gap-x-3',
            action && 'flex-col',
          )}
        >
          <h1 className="text-[length:min(1.75rem,9vw)] leading-tight font-extrabold tracking-tight">
            {title}
          </h1>
          {detail && <p className="text-sm text-secondary">{detail}</p>}
        </div>
        {action}
      </header>
      <div className="sticky top-0 z-10 -mx-4 max-h-[45dvh] overflow-y-auto bg-page empty:hidden md:mx-0 md:rounded-xl">
        {banners}
      </div>
      {children}
    </div>
  );
}

export function Section({ title, detail, children }: SectionProps) {
  const id = useId();
  return (
    <section aria-labelledby={id} className="flex min-w-0 flex-col gap-2.5">
      <div className="flex flex-wrap items-center gap-x-2">
        <h2 id={id} className="mr-auto flex items-center gap-2 text-lg/6 font-bold">
          <span className="h-4 w-[3px] shrink-0 rounded-full bg-lime" />
          {title}
        </h2>
        {detail && <p className="text-xs text-secondary">{detail}</p>}
      </div>
      {children}
    </section>
  );
}
