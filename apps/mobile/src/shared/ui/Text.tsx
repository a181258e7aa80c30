import { Text as NativeText, type TextProps } from 'react-native';
import { clsx } from 'clsx';
import { colors, type ColorName } from '@floodlit/client/theme';
import { fontOf, type Weight } from '../fonts';
import { TEXT_VARIANTS } from './textVariants';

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
