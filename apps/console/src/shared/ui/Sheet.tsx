import { use, useEffect, useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { IoClose } from 'react-icons/io5';
import { SeasonContext } from '@/state';
import { Button, IconButton } from './Button';
import { SeasonPill } from './SeasonPill';
import { ignoreSecondTap } from './secondTap';
import { useLeaveGuard } from './useLeaveGuard';

export interface SheetProps {
  title: string;
  detail?: string;
  onClose: () => void;
  children?: ReactNode;
}

export const ButtonPair = ({ children }: { children: ReactNode }) => (
  <div className="flex flex-wrap gap-2 *:min-w-fit *:flex-1">{children}</div>
);

/** Open while mounted: a bottom sheet on a phone, a dialog on a wide screen. With `hasChanges`, closing or leaving asks first. */
export function Sheet({
  title,
  detail,
  hasChanges = false,
  footer,
  onClose,
  children,
}: SheetProps & { hasChanges?: boolean; footer?: ReactNode }) {
  const dialog = useRef<HTMLDialogElement>(null);
  const heading = useRef<HTMLHeadingElement>(null);
  const titleId = useId();
  const otherSeason = use(SeasonContext);
  const [askingTo, setAskingTo] = useState<'close' | 'leave'>();
  const dismiss = () => (hasChanges ? setAskingTo('close') : onClose());
  useLeaveGuard(hasChanges, () => setAskingTo('leave'));

  function discard() {
    onClose();
    if (askingTo === 'leave') history.back();
  }

  useLayoutEffect(() => {
    const shown = dialog.current;
    shown?.showModal();
    heading.current?.focus();
    return () => shown?.close();
  }, []);

  useEffect(() => ignoreSecondTap, []);

  const question = (
    <>
      <p role="alert" className="text-center font-semibold">
        Discard your changes?
      </p>
      <ButtonPair>
        <Button kind="secondary" autoFocus onClick={() => setAskingTo(undefined)}>
          Keep editing
        </Button>
        <Button kind="danger" onClick={discard}>
          Discard
        </Button>
      </ButtonPair>
    </>
  );

  return createPortal(
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      className="mb-0 max-h-[94dvh] w-full max-w-column flex-col overflow-hidden rounded-t-3xl bg-card pb-[env(safe-area-inset-bottom)] text-white backdrop:bg-black/65 open:flex motion-safe:animate-rise sm:mb-auto sm:rounded-3xl"
      // Not a click, which also ends a drag that selects text and strays onto the scrim.
      onMouseDown={({ target, currentTarget }) => target === currentTarget && dismiss()}
      onCancel={(escape) => {
        escape.preventDefault();
        dismiss();
      }}
      // A browser doesn't let a second Escape be refused.
      onClose={({ currentTarget }) => currentTarget.isConnected && currentTarget.showModal()}
    >
      <header className="px-4 pb-3 pt-2 sm:px-6">
        <div className="mx-auto mb-2 h-1 w-10 rounded-full bg-muted sm:invisible" />
        <div className="flex items-start gap-2">
          <div className="flex-1 self-center">
            <h2
              ref={heading}
              id={titleId}
              tabIndex={-1}
              className="text-[1.375rem]/7 font-extrabold tracking-tight outline-none"
            >
              {title}
            </h2>
            {detail && <p className="line-clamp-4 text-sm text-secondary">{detail}</p>}
            {otherSeason && (
              <p className="mt-1.5">
                <SeasonPill season={otherSeason} />
              </p>
            )}
          </div>
          <IconButton icon={IoClose} label="Close" className="bg-raised" onClick={dismiss} />
        </div>
      </header>
      <div
        // So that a keyboard can scroll a sheet that holds no control.
        tabIndex={0}
        className="grid grid-cols-1 gap-4 overflow-y-auto -outline-offset-2 overscroll-contain px-4 pb-4 sm:px-6 sm:pb-6 [grid-auto-rows:max-content]"
      >
        {children}
      </div>
      {(askingTo || footer) && (
        <footer className="grid grid-cols-1 gap-3 border-t border-raised p-4 pt-3 sm:px-6">
          {askingTo ? question : footer}
        </footer>
      )}
    </dialog>,
    document.body,
  );
}
