import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App, type AppProps } from '../App';

export function mount(props: AppProps) {
  const root = document.querySelector('#root');
  // At once, so that the saved scores don't queue behind the launch's answers.
  if (root) flushSync(() => createRoot(root).render(<App {...props} />));
}
