import type { ColorName } from '@floodlit/client/theme';
import type { Club } from '@floodlit/league/clubs';
import { nounFor } from '@floodlit/league/plurals';
import type { Leader, RankedStat } from '@floodlit/league/stats';
import { ordinal } from '@/shared/football';
import type { IconName } from '@/shared/ui';

export interface Board {
  label: string;
  column: string;
  /** What its leader is called. */
  honour: string;
  unit: string;
  icon: IconName;
  tone: ColorName;
}

// prettier-ignore
export const BOARDS: Record<RankedStat, Board> = {
  goals: { label: 'Goals', column: 'Goals', honour: 'top scorer', unit: 'goal', icon: 'trophy-outline', tone: 'lime' },
  assists: { label: 'Assists', column: 'Assists', honour: 'most assists', unit: 'assist', icon: 'arrow-redo-outline', tone: 'lime' },
  cleanSheets: { label: 'Clean sheets', column: 'Sheets', honour: 'best defence', unit: 'clean sheet', icon: 'shield-checkmark-outline', tone: 'lime' },
  yellows: { label: 'Yellow', column: 'Cards', honour: 'most booked', unit: 'yellow card', icon: 'flag-outline', tone: 'yellow' },
  reds: { label: 'Red', column: 'Cards', honour: 'most reds', unit: 'red card', icon: 'flag-outline', tone: 'redText' },
};

export const unitFor = (total: number, { unit }: Board) => nounFor(total, unit);

export interface LeaderProps {
  leader: Leader;
  club: Club;
  board: Board;
}

export const spokenLeader = ({ leader: { rank, name, total, appearances }, club, board }: LeaderProps) =>
  `${ordinal(rank)}, ${name}, ${club.name}. ${total} ${unitFor(total, board)}, played ${appearances}`;
