import { useState, type ComponentProps } from 'react';
import { useTextScale } from '../textScale';
import { Text } from './Text';
import { TEXT_VARIANTS } from './textVariants';

const LARGEST_FIRST = ['title', 'figure', 'section', 'body', 'label', 'caption'] as const;

/** A word this many ems wide fits anywhere, so most names are never measured. */
const SHORT_WORD = 4.5;

/** A little over the letter's width in Inter Bold. */
const emsOfLetter = (letter: string) =>
  /[mwMW]/.test(letter) ? 0.92 : /[ijlI'’]/.test(letter) ? 0.28 : /[frt-]/.test(letter) ? 0.41 : 0.62;

/** A line may also end after a hyphen. */
const emsOfWords = (name: string) =>
  (name.match(/[^\s-]+-?/g) ?? []).map((word) =>
    [...word].reduce((sum, letter) => sum + emsOfLetter(letter), 0),
  );

interface Props extends ComponentProps<typeof Text> {
  variant?: (typeof LARGEST_FIRST)[number];
  children: string;
}

/**
 * A name that never breaks mid-word. It takes smaller type until its longest word fits, and failing that ends in
 * an ellipsis. Its parent must give it its width.
 */
export function Name({ variant = 'body', weight, numberOfLines, ...props }: Props) {
  const [width, setWidth] = useState(Infinity);
  const room = width / useTextScale();
  const [first = 0, ...rest] = emsOfWords(props.children);
  const ems = Math.max(first, ...rest);
  const sizes = LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(variant));
  const fitting = sizes.find((size) => TEXT_VARIANTS[size].points * ems <= room);
  // A word that is too long starts a new line, so unless it comes first, the second can end in it.
  const safeLines = TEXT_VARIANTS.caption.points * first <= room ? 2 : 1;
  return (
    <Text
      // The web starts measuring only as an element mounts.
      key={String(ems > SHORT_WORD)}
      {...props}
      variant={fitting ?? 'caption'}
      weight={weight ?? TEXT_VARIANTS[variant].weight}
      numberOfLines={fitting ? numberOfLines : safeLines}
      onLayout={
        // A screen that another covers has no width.
        ems > SHORT_WORD ? ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) : undefined
      }
    />
  );
}
