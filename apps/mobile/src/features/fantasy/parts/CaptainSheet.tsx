import { useAction } from '@floodlit/hooks/writes';
import { decimalLabel, haveSameCaptains, withPost, type Captains } from '@floodlit/league/fantasy';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { SaveStatus } from '@/shared/SaveStatus';
import { Sheet } from '@/shared/sheet';
import { Button, Callout, Text, Touchable } from '@/shared/ui';
import { useOutlook } from '../data/useOutlook';
import { useRoster } from '../data/roster';
import { NameTag } from './NameTag';
import type { SheetControl } from './useSheet';

function Post({ letter, ground }: { letter: string; ground: string | false }) {
  return (
    <View
      className={clsx('h-7 w-7 items-center justify-center rounded-full', ground || 'border border-muted')}
    >
      <Text variant="caption" weight="heavy" tone={ground ? 'page' : 'secondary'} allowFontScaling={false}>
        {letter}
      </Text>
    </View>
  );
}

interface Props extends SheetControl {
  squad: Captains & { players: string[] };
  /** Why no choice can be saved any more. */
  outdated?: string | null;
  onChoose: (captains: Captains) => unknown;
}

export function CaptainSheet({ squad, outdated, onChoose, ...control }: Props) {
  const { footballerOf } = useRoster();
  const outlookOf = useOutlook();
  const [edited, setChosen] = useState<Captains>();
  const chosen = edited ?? squad;
  const appoint = useAction(async () => {
    if (!haveSameCaptains(chosen, squad)) await onChoose(chosen);
    control.onClose();
  }, control);
  const obstacle = !appoint.busy && !appoint.done && outdated;
  const inForm = squad.players
    .map(footballerOf)
    .sort((a, b) => (b.listing?.form ?? 0) - (a.listing?.form ?? 0));

  const rows = inForm.map((footballer) => {
    const { id, name, listing } = footballer;
    const [isCaptain, isVice] = [id === chosen.captainId, id === chosen.viceCaptainId];
    const form = `Form ${decimalLabel(listing?.form ?? 0)}`;
    const { doubt } = outlookOf(footballer);
    return (
      <View
        key={id}
        className={clsx(
          'flex-row rounded-xl border',
          isCaptain ? 'border-lime bg-page' : 'border-transparent',
        )}
      >
        <Touchable
          role="radio"
          label={[name, form, doubt].filter(Boolean).join(', ')}
          aria-checked={isCaptain}
          onPress={() => setChosen(withPost(chosen, 'captainId', id))}
          className="flex-1 flex-row items-center gap-2 py-1 pl-2"
        >
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <NameTag footballer={footballer} short />
              <Text variant="caption" tone="secondary">
                {form}
              </Text>
            </View>
            {doubt && !footballer.hasLeft && (
              <Text variant="caption" tone="yellow" className="pl-[38px]">
                {doubt}
              </Text>
            )}
          </View>
          <Post letter="C" ground={isCaptain && 'bg-lime'} />
        </Touchable>
        <Touchable
          role="checkbox"
          label={`Vice-captain: ${name}`}
          aria-checked={isVice}
          onPress={() =>
            setChosen(
              isVice
                ? { captainId: chosen.captainId, viceCaptainId: null }
                : withPost(chosen, 'viceCaptainId', id),
            )
          }
          className="items-center justify-center"
        >
          <Post letter="V" ground={isVice && 'bg-white'} />
        </Touchable>
      </View>
    );
  });

  return (
    <Sheet
      title="Choose your captains"
      action={
        !obstacle && (
          <Button
            label="Save captains"
            disabled={!chosen.captainId}
            busy={appoint.busy}
            onPress={appoint.run}
          />
        )
      }
      {...control}
    >
      {obstacle ? (
        <Callout message={obstacle} />
      ) : (
        <>
          <Text variant="label" tone="secondary">
            If your captain (C) doesn’t play, your vice-captain (V) takes over.
          </Text>
          <View role="radiogroup" aria-label="Captain" className="-mx-2">
            {rows}
          </View>
          <SaveStatus failure={appoint.failure} />
        </>
      )}
    </Sheet>
  );
}
