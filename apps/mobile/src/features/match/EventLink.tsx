import type { MatchEvent } from '@floodlit/league/matches';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpen } from '@/shared/football';
import { Sheet } from '@/shared/sheet';
import { Avatar, Card, Touchable } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';

interface Props {
  event: MatchEvent;
  label: string;
  className: string;
  children: ReactNode;
}

/** Opens the player whom an event names. Two names are too close for a thumb, so an assisted goal asks which. */
export function EventLink({ event, label, ...content }: Props) {
  const { playerId, playerName, assistId, assistName, minute } = event;
  const [isAsking, setIsAsking] = useState(false);
  const open = useOpen();
  const named = [
    { id: playerId, name: playerName, part: 'Scorer' },
    { id: assistId, name: assistName, part: 'Assist' },
  ].flatMap(({ id, name, part }) => (id && name ? [{ id, name, part }] : []));
  const [first, second] = named;
  const row = { ...content, testID: 'timeline-event' };

  function choose(id: string) {
    setIsAsking(false);
    open.player(id);
  }

  if (!first) return <View accessible role="group" aria-label={label} {...row} />;
  if (!second) return <Touchable label={label} onPress={() => open.player(first.id)} {...row} />;
  return (
    <>
      <Touchable label={label} onPress={() => setIsAsking(true)} {...row} />
      <Sheet open={isAsking} title={`Goal at ${minute}'`} onClose={() => setIsAsking(false)}>
        <Card>
          {named.map(({ id, name, part }, index) => (
            <ListRow
              key={id}
              title={name}
              detail={part}
              label={`${name}, ${part}`}
              leading={<Avatar name={name} />}
              divided={index > 0}
              onPress={() => choose(id)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
