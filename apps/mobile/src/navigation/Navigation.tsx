import { DarkTheme, NavigationContainer, type DocumentTitleOptions } from '@react-navigation/native';
import { useEffect } from 'react';
import { colors } from '@floodlit/client/theme';
import { usePasswordLink } from '@/shared/passwordLink';
import { api } from '@/state';
import { passwordLinkScreen, pendingScreen, signedOutScreens } from './areas/entrance';
import { BackgroundTasks } from './BackgroundTasks';
import { forgetLink } from './forgetLink';
import { linking } from './links';
import { MemberScreens } from './MemberScreens';
import { Preloader } from './Preloader';
import { Stack } from './Stack';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.lime, background: colors.page, card: colors.page },
};

const TITLES: DocumentTitleOptions = {
  formatter: (options) => (options?.title ? `${options.title} · Floodlit` : 'Floodlit'),
};

/** Only an approved member's navigator follows links, so a link waits untouched through sign-in and approval. */
export function Navigation({ phase }: { phase: 'signedOut' | 'pending' | 'approved' }) {
  const shown = usePasswordLink() ? 'passwordLink' : phase;
  // After a sign-out, the next sign-in opens Home.
  useEffect(() => {
    if (shown !== 'approved' && shown !== 'pending') return;
    return api.on('ended', (reason) => reason === 'signedOut' && forgetLink());
  }, [shown]);
  return (
    <NavigationContainer
      key={shown}
      theme={THEME}
      documentTitle={TITLES}
      linking={shown === 'approved' ? linking : undefined}
    >
      {shown === 'passwordLink' && <Stack screens={[passwordLinkScreen]} />}
      {shown === 'signedOut' && <Stack screens={signedOutScreens} />}
      {shown === 'pending' && <Stack screens={[pendingScreen]} />}
      {shown === 'approved' && <MemberScreens />}
      {shown === 'approved' && (
        <Preloader>
          <BackgroundTasks />
        </Preloader>
      )}
    </NavigationContainer>
  );
}
