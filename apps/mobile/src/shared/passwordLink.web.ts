import { passwordLinkIn } from '@floodlit/league/accounts';
import { create } from 'zustand';

function close() {
  history.replaceState(null, '', '/app/');
  useOpenedLink.setState({ link: null });
}

const useOpenedLink = create(() => ({ link: passwordLinkIn(location) }));

/** The e-mailed link that opened the app, until it is closed. */
export function usePasswordLink() {
  const { link } = useOpenedLink();
  return link && { ...link, close };
}
