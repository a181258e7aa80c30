import type { ComponentProps, ReactNode } from 'react';
import { IconDisc } from './tinted';

interface Props extends ComponentProps<typeof IconDisc> {
  title: string;
  /** Says what happens next, or what to do. */
  children: ReactNode;
  action?: ReactNode;
}

export function Empty({ title, children, action, ...disc }: Props) {
  return (
    <div className="flex flex-col items-center gap-2 px-4 py-10 text-center">
      <IconDisc size={32} {...disc} />
      <h2 className="mt-2 text-lg font-bold">{title}</h2>
      <p className="max-w-80 text-sm text-secondary">{children}</p>
      {action && <div className="mt-3 grid min-w-48 gap-2">{action}</div>}
    </div>
  );
}
