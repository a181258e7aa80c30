/* oxlint-disable js/no-restricted-syntax -- A kit's colours are a club's data, not the theme's. */
import { Kit } from '@floodlit/league/clubs';

// Each pair contrasts, stands out on the app's dark ground, and is far in hue from its neighbours.
const COLOURS = [
  ['#E03A3E', '#FFFFFF'],
  ['#2468E5', '#FFFFFF'],
  ['#F5C518', '#1D1B16'],
  ['#199150', '#FFFFFF'],
  ['#7A45DB', '#F6D365'],
  ['#F5862E', '#231710'],
  ['#79C7F2', '#10264A'],
  ['#A32348', '#B3DAF5'],
  ['#F2F2F4', '#1B1D24'],
  ['#12897F', '#F6EDCF'],
  ['#F078B4', '#2F1535'],
  ['#3049AD', '#F5A83C'],
  ['#63DDBB', '#0F3835'],
  ['#C4521F', '#FBE9C8'],
  ['#AEB9C8', '#A81F2D'],
  ['#2A7048', '#EFDB62'],
  ['#D9B26A', '#3A1626'],
] as const;

// There are 17 pairs and 5 patterns, so stepping through both gives every combination once.
const KITS = Kit.shape.pattern.options.flatMap((_, round, patterns) =>
  COLOURS.map(([primary, secondary], index) =>
    Kit.parse({ primary, secondary, pattern: patterns[(round * COLOURS.length + index) % patterns.length] }),
  ),
);

/** A kit for a new club: the first of those that clash least with the ones already worn. */
export function freshKit(worn: Kit[]) {
  const clashes = (kit: Kit) =>
    worn
      .filter(({ primary }) => primary.toUpperCase() === kit.primary)
      .reduce((sum, { pattern }) => sum + (pattern === kit.pattern ? KITS.length : 1), 0);
  return KITS.reduce((best, kit) => (clashes(kit) < clashes(best) ? kit : best));
}
