import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';

const BOX = 'rounded-xl px-3 py-1.5 font-bold disabled:bg-raised disabled:text-quiet';

const KINDS = {
  primary: `${BOX} bg-lime text-page`,
  secondary: `${BOX} bg-raised text-white`,
  danger: `${BOX} border border-red/40 bg-card text-redText`,
  link: 'font-semibold text-link',
};

type Kind = keyof typeof KINDS;

/** Also for a link that looks like a button. */
export const buttonLook = (kind: Kind, isSmall = false) =>
  clsx(
    'inline-flex min-w-11 items-center justify-center gap-2 text-center leading-tight [overflow-wrap:normal]',
    isSmall || kind === 'link' ? 'min-h-11 text-sm' : 'min-h-13',
    KINDS[kind],
  );

interface Props extends ComponentProps<'button'> {
  kind?: Kind;
  small?: boolean;
  icon?: IconType;
  /** Ignores presses, but keeps the focus, which a disabled button would lose. */
  busy?: boolean;
}

export function Button({
  kind = 'primary',
  small,
  icon: Icon,
  busy,
  className,
  children,
  onClick,
  ...button
}: Props) {
  return (
    <button
      type="button"
      aria-disabled={busy}
      className={clsx(buttonLook(kind, small), className)}
      onClick={busy ? (press) => press.preventDefault() : onClick}
      {...button}
    >
      {busy ? (
        <span className="size-5 shrink-0 rounded-full border-2 border-r-transparent motion-safe:animate-spin" />
      ) : (
        Icon && <Icon aria-hidden size={20} className="shrink-0" />
      )}
      {children}
    </button>
  );
}

export const ROUND_CONTROL =
  'grid size-11 shrink-0 place-items-center rounded-full hover:bg-raised disabled:opacity-30';

export function IconButton({
  icon: Icon,
  label,
  className,
  ...button
}: ComponentProps<'button'> & { icon: IconType; label: string }) {
  return (
    <button type="button" aria-label={label} className={clsx(ROUND_CONTROL, className)} {...button}>
      <Icon aria-hidden size={22} />
    </button>
  );
}
