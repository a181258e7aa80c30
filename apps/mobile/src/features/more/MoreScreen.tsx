import { playerRoutes } from '@floodlit/league/players';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Header, Screen } from '@/shared/frame';
import { useSeasons } from '@/shared/seasons';
import { Card } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { prefetchRead, useLeague, useMember } from '@/state';
import { prefetchDirectory } from '@/features/directory';
import { InstallHint } from '@/features/install';
import { menuFor } from './menu';
import { OwnProfileCard } from './OwnProfileCard';

export function MoreScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const { season } = useLeague();
  const seasons = useSeasons() ?? [];

  // What is one tap away then opens at once, and offline too.
  useEffect(() => {
    prefetchRead(playerRoutes.leaderboards);
    prefetchDirectory();
    if (member.clubId) prefetchRead(playerRoutes.one, { params: { id: member.id } });
  }, [member.id, member.clubId]);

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
