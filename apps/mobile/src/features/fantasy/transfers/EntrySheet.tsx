import { suggestedTeamName, TeamNaming } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { SaveNotice } from '@/shared/SaveNotice';
import { Sheet } from '@/shared/sheet';
import { Button, Pill, Text } from '@/shared/ui';
import { useForm } from '@/shared/useForm';
import { useMember } from '@/state';
import { enterTeam } from '../data/game';
import { useRoster } from '../data/roster';
import type { Drafting } from '../data/useDraft';
import { NameTag } from '../parts/NameTag';
import { TeamNameField } from '../parts/TeamNameField';
import type { SheetControl } from '../parts/useSheet';

interface Props extends SheetControl {
  week: number;
  draft: Drafting;
  onSaved: () => void;
}

/** The last step of a first pick. */
export function EntrySheet({ week, draft, onSaved, ...control }: Props) {
  const { footballerOf } = useRoster();
  const captainId = draft.captainId ?? '';
  const form = useForm({
    schema: TeamNaming,
    initialValues: { name: suggestedTeamName(useMember().name) },
    onSubmit: ({ name }) => enterTeam({ name, week, players: draft.players, captainId }).then(onSaved),
    open: control.open,
  });
  return (
    <Sheet
      title="Name your team"
      action={<Button label="Enter team" busy={form.busy} onPress={form.submit} />}
      {...control}
    >
      <TeamNameField {...form.field('name')} />
      <View className="flex-row items-center gap-2 rounded-2xl bg-page p-3">
        <NameTag footballer={footballerOf(captainId)} />
        <Pill tone="lime" label="Captain" />
      </View>
      <Text variant="label" tone="secondary">
        You can change anything for free until the week {week} deadline.
      </Text>
      <SaveNotice failure={form.failure} />
    </Sheet>
  );
}
