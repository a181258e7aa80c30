import '../configureZod';
import '../global.css';
import './page.css';
import './retryParts';
import { logFailure } from '@floodlit/client/log';
import type { AppProps } from '../App';
import { loadFont } from '../shared/fonts/inter.web';
import { useAccountState } from '../state/profile';
import { startData } from '../state/running';

/** Opens the session and asks for the scores while React and the screens are still downloading. */
export async function launch(props: AppProps) {
  const stopWatching = useAccountState.subscribe(({ phase }) => {
    stopWatching();
    if (phase !== 'approved')
      import('../features/account/entrance').catch(logFailure('Downloading sign-in', 'info'));
  });
  // Once saved, the font takes none of the link from the screens.
  if (navigator.serviceWorker?.controller) queueMicrotask(loadFont);
  startData();
  // By then the page has run its own scripts, which hold the first screens.
  await new Promise((resolve) => addEventListener('DOMContentLoaded', resolve));
  const { mount } = await import('./mount');
  mount(props);
}
