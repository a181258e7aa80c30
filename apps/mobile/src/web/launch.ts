import '../configureZod';
import '../global.css';
import type { AppProps } from '../App';
import { startData } from '../state/running';

/** Opens the session and asks for the scores while React and the screens are still downloading. */
export async function launch(props: AppProps) {
  startData();
  const { mount } = await import('./mount');
  mount(props);
}
