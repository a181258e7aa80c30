import type { Weight } from '../fonts';

// Sizes are in rem, so that on the web they follow the reader's text size.
export const TEXT_VARIANTS = {
  score: { points: 34, size: 'text-[2.125rem]/[2.5rem] tracking-[-0.5px]', weight: 'heavy' },
  title: { points: 28, size: 'text-[1.75rem]/[2.125rem] tracking-[-0.6px]', weight: 'heavy' },
  figure: { points: 22, size: 'text-[1.375rem]/[1.75rem] tracking-[-0.3px]', weight: 'bold' },
  section: { points: 18, size: 'text-lg/6', weight: 'bold' },
  body: { points: 16, size: 'text-base/[1.375rem]', weight: 'regular' },
  label: { points: 14, size: 'text-sm', weight: 'regular' },
  caption: { points: 12, size: 'text-xs', weight: 'regular' },
} satisfies Record<string, { points: number; size: string; weight: Weight }>;
