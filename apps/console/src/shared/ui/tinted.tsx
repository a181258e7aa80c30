import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';

interface Props {
  tone?: ColorName;
  icon?: IconType;
  children: ReactNode;
}

const tinted = (tone: ColorName) => ({ color: colors[tone], backgroundColor: tintOf(colors[tone]) });

export function Pill({ tone = 'white', icon: Icon, children }: Props) {
  return (
    <span
      className="inline-flex shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-2 py-1 text-xs font-semibold"
      style={tinted(tone)}
    >
      {Icon && <Icon aria-hidden size={14} />}
      {children}
    </span>
  );
}

/** A message in a tinted box. By default it reports a failure. */
export function Callout({ tone = 'redText', icon: Icon = IoAlertCircleOutline, children }: Props) {
  return (
    <p
      role={tone === 'redText' ? 'alert' : 'status'}
      className="flex items-center gap-2 rounded-xl px-3 py-2.5 text-sm font-medium"
      style={tinted(tone)}
    >
      <Icon aria-hidden size={20} className="shrink-0" />
      <span>{children}</span>
    </p>
  );
}

export function IconDisc({
  tone = 'lime',
  icon: Icon,
  size = 20,
}: {
  tone?: ColorName;
  icon: IconType;
  size?: number;
}) {
  return (
    <span className="shrink-0 rounded-full" style={{ ...tinted(tone), padding: size / 2 }}>
      <Icon aria-hidden size={size} />
    </span>
  );
}
