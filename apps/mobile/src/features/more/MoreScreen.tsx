import { CommonActions, useNavigation } from '@react-navigation/native';
import { Header, Screen } from '@/shared/frame';
import { useSeasons } from '@/shared/seasons';
import { Card } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useLeague, useMember } from '@/state';
import { InstallHint } from '@/features/install';
import { menuFor } from './menu';
import { OwnProfileCard } from './OwnProfileCard';

export function MoreScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const { season } = useLeague();
  const seasons = useSeasons() ?? [];

  return (
    <Screen header={<Header title="More" aside={`Season ${season}`} />}>
      <OwnProfileCard />
      <InstallHint />
      {menuFor(member, seasons.length > 1).map((entries) => (
        <Card key={entries[0]?.screen}>
          {entries.map(({ screen, ...entry }, place) => (
            <ListRow
              key={screen}
              {...entry}
              divided={place > 0}
              onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
