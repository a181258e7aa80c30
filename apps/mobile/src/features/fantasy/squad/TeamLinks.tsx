import { TeamNaming, type FantasyTeam } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { SaveStatus } from '@/shared/SaveStatus';
import { Sheet } from '@/shared/sheet';
import { Button, Card } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useForm } from '@/shared/useForm';
import { DeadlineReminderSwitch } from '@/features/notices';
import { changeTeam, isOpen, type OpenTeam } from '../data/game';
import { TeamNameField } from '../parts/TeamNameField';
import { useSheet, type SheetControl } from '../parts/useSheet';

function RenameSheet({ team, ...control }: SheetControl & { team: OpenTeam }) {
  const form = useForm({
    schema: TeamNaming,
    initialValues: { name: team.name },
    onSubmit: (naming) => changeTeam(team, naming, 'Team name').then(control.onClose),
    open: control.open,
  });
  return (
    <Sheet
      title="Rename team"
      action={<Button label="Save name" busy={form.busy} onPress={form.submit} />}
      {...control}
    >
      <TeamNameField {...form.field('name')} />
      <SaveStatus failure={form.failure} />
    </Sheet>
  );
}

function Rename({ team }: { team: OpenTeam }) {
  const { show, key, control } = useSheet();
  return (
    <>
      <ListRow divided icon="create-outline" title="Rename team" detail={team.name} onPress={show} />
      <RenameSheet key={key} team={team} {...control} />
    </>
  );
}

export function TeamLinks({ team }: { team: FantasyTeam }) {
  const navigation = useNavigation();
  return (
    <>
      {isOpen(team) && <DeadlineReminderSwitch />}
      <Card>
        <ListRow
          icon="receipt-outline"
          title="Transfer history"
          onPress={() => navigation.navigate('FantasyHistory')}
        />
        <ListRow
          divided
          icon="help-circle-outline"
          title="How to play"
          onPress={() => navigation.navigate('FantasyRules')}
        />
        {isOpen(team) && <Rename team={team} />}
      </Card>
    </>
  );
}
