import '../configureZod';
import '../global.css';
import './page.css';
import './retryParts';
import { logFailure } from '@floodlit/client/log';
import { retry } from 'es-toolkit/function/retry';
import type { AppProps } from '../App';
import { loadFont } from '../shared/fonts/inter.web';
import { useAccountState } from '../state/profile';
import { startData } from '../state/running';

const untilPageScriptsHaveRun = () =>
  new Promise((resolve) => {
    if (document.readyState === 'complete') resolve(undefined);
    for (const event of ['DOMContentLoaded', 'load']) addEventListener(event, resolve);
  });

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
  // The page loads the first screens itself, and an earlier import would load them a second time.
  await untilPageScriptsHaveRun();
  const { mount } = await retry(() => import('./mount'), { retries: 5, delay: 2_000 });
  mount(props);
}
