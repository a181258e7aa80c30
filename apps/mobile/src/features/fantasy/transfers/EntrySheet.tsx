import { suggestedTeamName, TeamNaming } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { SaveStatus } from '@/shared/SaveStatus';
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
import { Setback } from './DraftWarnings';

interface Props extends SheetControl {
  week: number;
  draft: Drafting;
  /** Why what was on screen when the sheet opened no longer holds. */
  outdated: string | null;
  onSaved: () => void;
}

/** The last step of a first pick. */
export function EntrySheet({ week, draft, outdated, onSaved, ...control }: Props) {
  const { footballerOf } = useRoster();
  const { players, viceCaptainId } = draft;
  const captainId = draft.captainId ?? '';
  const form = useForm({
    schema: TeamNaming,
    initialValues: { name: suggestedTeamName(useMember().name) },
    onSubmit: ({ name }) =>
      draft.confirm(() => enterTeam({ name, week, players, captainId, viceCaptainId })).then(onSaved),
    open: control.open,
  });
  if (control.open && !form.busy && (outdated || draft.problem)) {
    return (
      <Sheet title="Name your team" {...control}>
        <Setback draft={draft} outdated={outdated} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Name your team"
      action={<Button label="Enter team" busy={form.busy} onPress={form.submit} />}
      {...control}
    >
      <TeamNameField {...form.field('name')} />
      <View className="gap-2 rounded-2xl bg-page p-3">
        <View className="flex-row items-center gap-2">
          <NameTag footballer={footballerOf(captainId)} />
          <Pill tone="lime" label="Captain" />
        </View>
        {viceCaptainId && (
          <View className="flex-row items-center gap-2">
            <NameTag footballer={footballerOf(viceCaptainId)} />
            <Pill label="Vice" />
          </View>
        )}
      </View>
      <Text variant="label" tone="secondary">
        You can change anything for free until the week {week} deadline.
      </Text>
      <SaveStatus failure={form.failure} />
    </Sheet>
  );
}
