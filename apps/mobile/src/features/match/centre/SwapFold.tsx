import { counted } from '@floodlit/client/wording';
import { swapsAfterRow } from '@floodlit/league/centre';
import type { Match, TeamSheets } from '@floodlit/league/matches';
import type { TimelineRow } from '@floodlit/league/timeline';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/shared/ui';
import { Rail } from '../Rail';
import { SwapRows } from './Substitutions';

interface Props {
  match: Match;
  sheets: TeamSheets | undefined;
  row: TimelineRow;
  /** The whole timeline, earliest first. */
  rows: TimelineRow[];
}

/** The swaps that followed a row of the timeline, folded into one line so that they never bury a goal. */
export function SwapFold({ match, sheets, row, rows }: Props) {
  const [isOpen, setOpen] = useState(false);
  const substitutions = swapsAfterRow(match, rows, row, sheets?.substitutions ?? []);
  if (!sheets || substitutions.length === 0) return null;
  const minutes = substitutions.map(({ minute }) => minute);
  const span = [...new Set([Math.min(...minutes), Math.max(...minutes)])].join('–');
  const label = `${counted(minutes.length, 'substitution')} · ${span}'`;
  return (
    <View role="listitem">
      <Rail above={row !== rows.at(-1)} below />
      {/* Joins the row below, which draws no rail above itself when it is the newest. */}
      <View className="absolute left-1/2 top-full -ml-px h-4 w-0.5 bg-raised" />
      <Touchable
        label={label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="items-center justify-center"
      >
        <View className="flex-row items-center gap-1 bg-card px-2 py-1">
          <Icon name="swap-vertical" size={14} tone="green" />
          <Text variant="caption" weight="medium" tone="secondary">
            {label}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} tone="quiet" />
        </View>
      </Touchable>
      {isOpen && (
        <View className="mb-1.5 rounded-xl border border-raised bg-page">
          <SwapRows sheets={{ ...sheets, substitutions }} />
        </View>
      )}
    </View>
  );
}
