import { CHIP_NAMES, FantasyChip, type FantasyTeam } from '@floodlit/league/fantasy';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/shared/ui';
import { useSheet } from '../parts/useSheet';
import { CHIP_LOOKS } from '../wording';
import { ChipSheet } from './ChipSheet';

/** Undefined for a chip that can still be played. */
function stateOf(chip: FantasyChip, team: FantasyTeam) {
  const week = team.chipWeeks[chip];
  if (chip === team.activeChip) return { label: 'Active', spoken: `active in week ${week}` };
  if (week) return { label: `Week ${week}`, spoken: `played in week ${week}` };
  return team.week === null ? { label: 'Expired', spoken: 'expired' } : undefined;
}

export function Chips({ team }: { team: FantasyTeam }) {
  const sheet = useSheet<FantasyChip>();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {FantasyChip.options.map((chip) => {
        const isActive = chip === team.activeChip;
        const state = stateOf(chip, team);
        const tone = isActive ? 'lime' : state && 'quiet';
        return (
          <Touchable
            key={chip}
            label={CHIP_NAMES[chip] + (state ? `, ${state.spoken}` : '')}
            onPress={() => sheet.show(chip)}
            className={clsx(
              'grow flex-row items-center justify-center gap-1 rounded-xl border px-1.5 py-1',
              isActive ? 'border-lime bg-lime/13' : ['border-raised', !state && 'bg-card'],
            )}
          >
            <Icon name={CHIP_LOOKS[chip].icon} size={16} tone={tone ?? 'lime'} />
            <View>
              <Text variant="label" weight="semibold" tone={tone}>
                {CHIP_NAMES[chip]}
              </Text>
              {state && (
                <Text variant="caption" tone={tone} className="-mt-0.5">
                  {state.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
      {sheet.subject && <ChipSheet key={sheet.key} chip={sheet.subject} team={team} {...sheet.control} />}
    </View>
  );
}
