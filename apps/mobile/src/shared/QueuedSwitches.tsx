import { useState, type ComponentProps } from 'react';
import { Card, Callout } from './ui';
import { SwitchRow } from './ui/SwitchRow';

interface Props<Kind extends string> {
  kinds: readonly Kind[];
  lookOf: (kind: Kind) => Pick<ComponentProps<typeof SwitchRow>, 'name' | 'icon' | 'tone'>;
  saved: Record<NoInfer<Kind>, boolean>;
  queued: readonly { body: Partial<Record<NoInfer<Kind>, boolean>>; progress?: string }[];
  disabled?: boolean;
  onChoose: (kind: Kind, isOn: boolean) => Promise<unknown>;
}

/** A card of switches, with the choices that wait to be sent laid over the saved ones. */
export function QueuedSwitches<Kind extends string>({
  kinds,
  lookOf,
  saved,
  queued,
  disabled,
  onChoose,
}: Props<Kind>) {
  const [failure, setFailure] = useState<Error>();
  return (
    <>
      {failure && <Callout message={failure.message} />}
      <Card>
        {kinds.map((kind, index) => {
          const unsent = queued.findLast(({ body }) => kind in body);
          const isOn = unsent?.body[kind] ?? saved[kind];
          return (
            <SwitchRow
              key={kind}
              {...lookOf(kind)}
              isOn={isOn}
              progress={unsent?.progress}
              disabled={disabled}
              divided={index > 0}
              onToggle={() => onChoose(kind, !isOn).then(() => setFailure(undefined), setFailure)}
            />
          );
        })}
      </Card>
    </>
  );
}
