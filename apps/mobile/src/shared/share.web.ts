import { copyText } from './clipboard';

/** Without one, as in most desktop browsers, the text is copied. */
export const hasShareSheet = 'share' in navigator;

export async function shareText(text: string) {
  try {
    await (hasShareSheet ? navigator.share({ text }) : copyText(text));
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
}
