import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { WebUrl } from '@floodlit/league/api';

/** Opens an http or https link in the system browser. Any other kind of link does nothing. */
export async function openInBrowser(link: string) {
  const url = WebUrl.safeParse(link).data;
  if (!url) return;
  // On the web, openURL would replace the app's own page.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else await openURL(url);
}
