import type { Club, Kit } from '@floodlit/league/clubs';
import { memoize } from 'es-toolkit';
import { sampleId } from './chance';

export const sampleClubId = memoize((shortName: string) => sampleId('club', shortName));

const club = (
  name: string,
  shortName: string,
  pattern: Kit['pattern'],
  primary: string,
  secondary: string,
) => ({
  id: sampleClubId(shortName),
  name,
  shortName,
  crestUrl: null,
  kit: { primary, secondary, pattern },
  withdrawal: null,
});

/** Strongest first. */
export const SAMPLE_CLUBS: Club[] = [
  club('Copper Lane', 'COP', 'chevron', '#F08A38', '#2A1A10'),
  club('Gasworks Utd', 'GAS', 'stripes', '#6F3FD8', '#FFFFFF'),
  club('Larkhill Rovers', 'LAR', 'sash', '#1F62E0', '#FFFFFF'),
  club('Dunmore Swifts', 'DUN', 'hoops', '#0F857A', '#F5EBC8'),
  club('Kiln Street', 'KIL', 'stripes', '#F7C928', '#22201A'),
  club('Ferry Road', 'FER', 'hoops', '#D62F3A', '#FFFFFF'),
  club('Ashgrove City', 'ASH', 'halves', '#1E8C45', '#FFFFFF'),
  club('Marlow Quay', 'MAR', 'chevron', '#7CCBF5', '#12284C'),
  club('Brickfield Town', 'BRK', 'halves', '#9A2143', '#A9D6F5'),
  club('Highcross', 'HIG', 'sash', '#F1F1F3', '#CC2233'),
  club('Juniper Vale', 'JUN', 'hoops', '#F27DB8', '#34173A'),
  club('Northbank', 'NOR', 'chevron', '#2B44A0', '#F7CE55'),
  club('Elm Park', 'ELM', 'sash', '#236B43', '#EBD85C'),
  club('Ironbridge', 'IRO', 'stripes', '#B4BECB', '#29303B'),
  club('Saltmarsh', 'SAL', 'sash', '#5FE0C0', '#123B38'),
  club('Orchard End', 'ORC', 'halves', '#C8501E', '#FCEBCB'),
];

/** It played in the past seasons only. */
export const FORMER_CLUB: Club = club('Tannery Row', 'TAN', 'stripes', '#8A5A2B', '#F3E6D0');
