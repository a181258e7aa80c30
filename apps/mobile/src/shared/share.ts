import { Share } from 'react-native';

export const hasShareSheet: boolean = true;

export async function shareText(message: string) {
  await Share.share({ message });
}
