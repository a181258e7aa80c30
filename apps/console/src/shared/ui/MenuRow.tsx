import type { ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'wouter';

interface Lines {
  title: ReactNode;
  detail?: ReactNode;
}

export function TwoLines({ title, detail }: Lines) {
  return (
    <span className="min-w-0 flex-1">
      <span className="line-clamp-2 font-semibold leading-snug">{title}</span>
      <span className="line-clamp-3 text-sm text-secondary">{detail}</span>
    </span>
  );
}

export const Chevron = () => <IoChevronForward aria-hidden size={18} className="-mr-1 shrink-0 text-quiet" />;

type Props = Lines & { lead: ReactNode; trail?: ReactNode } & ({ href: string } | { onClick?: () => void });

/** A row that opens a page or a sheet, or with neither is only to be read. */
export function MenuRow({ lead, title, detail, trail, ...opens }: Props) {
  const isStill = !('href' in opens) && !opens.onClick;
  const content = (
    <>
      {lead}
      <span className="flex min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-1 first:*:basis-[7.5rem]">
        <TwoLines title={title} detail={detail} />
        {trail}
      </span>
      {!isStill && <Chevron />}
    </>
  );
  if (isStill) return <li className="row">{content}</li>;
  return (
    <li>
      {'href' in opens ? (
        <Link className="row" {...opens}>
          {content}
        </Link>
      ) : (
        <button type="button" className="row" {...opens}>
          {content}
        </button>
      )}
    </li>
  );
}
