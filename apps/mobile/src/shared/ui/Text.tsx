import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { clsx } from 'clsx';
import { colors, type ColorName } from '@floodlit/client/theme';
import { fontOf, type Weight } from '../fonts';
import { WEIGHTS } from '../fonts/weights';
import { TEXT_VARIANTS } from './textVariants';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  tone?: ColorName;
  weight?: Weight;
}

const sheetOf = <Name extends string>(named: Record<Name, unknown>, styleOf: (name: Name) => TextStyle) =>
  StyleSheet.create(Object.fromEntries(Object.keys(named).map((name) => [name, styleOf(name as Name)])));

// Made once: the web turns a style sheet into classes, but converts a plain style for each text that it draws.
const FONTS = sheetOf(WEIGHTS, fontOf);
const TONES = sheetOf(colors, (tone) => ({ color: colors[tone] }));
const NUMERALS = StyleSheet.create({
  proportional: { fontVariant: ['proportional-nums'] },
  tabular: { fontVariant: ['tabular-nums'] },
});

// Inter's tabular numerals also widen the hyphen, which pulls a word such as "kick-off" apart.
const numeralsFor = (content: TextProps['children']) =>
  [content].flat().some((part) => typeof part === 'string' && /\S-\S/.test(part))
    ? NUMERALS.proportional
    : NUMERALS.tabular;

export function Text({ variant = 'body', tone = 'white', weight, className, style, ...props }: Props) {
  const preset = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx(preset.size, className)}
      style={[FONTS[weight ?? preset.weight], TONES[tone], numeralsFor(props.children), style]}
      {...props}
    />
  );
}
