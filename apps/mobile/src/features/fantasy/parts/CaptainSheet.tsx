import { decimalLabel } from '@floodlit/league/fantasy';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { SaveNotice } from '@/shared/SaveNotice';
import { Sheet } from '@/shared/sheet';
import { Button, Icon, Text, Touchable } from '@/shared/ui';
import { useAction } from '@/shared/useAction';
import { useRoster } from '../data/roster';
import { NameTag } from './NameTag';
import type { SheetControl } from './useSheet';

interface Props extends SheetControl {
  squad: { players: string[]; captainId: string | null };
  onChoose: (id: string) => unknown;
}

export function CaptainSheet({ squad: { players, captainId }, onChoose, ...control }: Props) {
  const { footballerOf } = useRoster();
  const [chosen, setChosen] = useState(captainId);
  const appoint = useAction(async () => {
    if (chosen && chosen !== captainId) await onChoose(chosen);
    control.onClose();
  }, control);
  const inForm = players.map(footballerOf).sort((a, b) => (b.listing?.form ?? 0) - (a.listing?.form ?? 0));
  return (
    <Sheet
      title="Choose your captain"
      action={<Button label="Make captain" disabled={!chosen} busy={appoint.busy} onPress={appoint.run} />}
      {...control}
    >
      <View role="radiogroup" aria-label="Captain" className="-mx-2">
        {inForm.map((footballer) => {
          const { id, name, listing } = footballer;
          const isChosen = id === chosen;
          const form = `Form ${decimalLabel(listing?.form ?? 0)}`;
          return (
            <Touchable
              key={id}
              role="radio"
              label={`${name}, ${form}`}
              aria-checked={isChosen}
              onPress={() => setChosen(id)}
              className={clsx(
                'flex-row items-center gap-2 rounded-xl border px-2 py-1',
                isChosen ? 'border-lime bg-page' : 'border-transparent',
              )}
            >
              <NameTag footballer={footballer} />
              <Text variant="caption" tone="secondary">
                {form}
              </Text>
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                tone={isChosen ? 'lime' : 'quiet'}
              />
            </Touchable>
          );
        })}
      </View>
      <SaveNotice failure={appoint.failure} />
    </Sheet>
  );
}
