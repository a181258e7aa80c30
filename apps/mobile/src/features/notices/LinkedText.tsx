import { logFailure } from '@floodlit/client/log';
import { openInBrowser } from '@/shared/browser';
import { Text } from '@/shared/ui';

/** Leaves out the punctuation that may follow an address in a sentence. */
const WEB_ADDRESS = /(https?:\/\/\S*[^\s.,;:!?)'"’”>])/;

/** Plain text whose web addresses open in the browser. */
export function LinkedText({ text }: { text: string }) {
  return (
    <Text selectable>
      {text.split(WEB_ADDRESS).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Text
            key={place}
            role="link"
            tone="link"
            className="underline"
            onPress={() => openInBrowser(part).catch(logFailure("Opening an announcement's link"))}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
