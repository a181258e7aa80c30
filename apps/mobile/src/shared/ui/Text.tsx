import { Text as NativeText, type TextProps } from 'react-native';
import { clsx } from 'clsx';
import { colors, type ColorName } from '@floodlit/client/theme';
import { fontOf, type Weight } from '../fonts';

// Sizes are in rem, so that on the web they follow the reader's text size.
export const TEXT_VARIANTS = {
  score: { size: 'text-[2.125rem]/[2.5rem] tracking-[-0.5px]', weight: 'heavy' },
  title: { size: 'text-[1.75rem]/[2.125rem] tracking-[-0.6px]', weight: 'heavy' },
  figure: { size: 'text-[1.375rem]/[1.75rem] tracking-[-0.3px]', weight: 'bold' },
  section: { size: 'text-lg/6', weight: 'bold' },
  body: { size: 'text-base/[1.375rem]', weight: 'regular' },
  label: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'regular' },
} satisfies Record<string, { size: string; weight: Weight }>;

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: ColorName;
  weight?: Weight;
}

// Inter's tabular numerals also widen the hyphen, which pulls a word such as "kick-off" apart.
const numeralsFor = (content: TextProps['children']) =>
  [content].flat().some((part) => typeof part === 'string' && /\S-\S/.test(part))
    ? 'proportional-nums'
    : 'tabular-nums';

export function Text({ variant = 'body', tone = 'white', weight, className, style, ...props }: Props) {
  const preset = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(preset.size, className)}
      style={[
        {
          ...fontOf(weight ?? preset.weight),
          color: colors[tone],
          fontVariant: [numeralsFor(props.children)],
        },
        style,
      ]}
      {...props}
    />
  );
}
