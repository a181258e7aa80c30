import { settingsRoutes } from '@floodlit/league/settings';
import { useState } from 'react';
import { View } from 'react-native';
import { openInBrowser } from '@/shared/browser';
import { Sheet } from '@/shared/sheet';
import { Button, Text } from '@/shared/ui';
import { useRead } from '@/state';

const FACTS = {
  'What your league keeps':
    'Your name, e-mail address, member ID, photo, gender, club and position; your matches and availability, with any captain’s note; and your replies, alert choices and fantasy team.',
  'Who sees it':
    'Approved members see your profile, matches and fantasy results. Only the league’s admins see your e-mail address, member ID and the notes. Floodlit has no adverts or trackers.',
  'Your choices':
    'Ask the league admin for a copy or a correction. To be erased, sign in and choose “Erase my account”.',
};

/** Opens the league's own policy. If it has given none, a sheet says what Floodlit stores. */
export function PrivacyLink() {
  const policy = useRead(settingsRoutes.privacy).data?.privacyUrl;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="link"
        label="Privacy policy"
        onPress={() => (policy ? openInBrowser(policy) : setOpen(true))}
      />
      <Sheet open={open} title="Privacy policy" onClose={() => setOpen(false)}>
        {Object.entries(FACTS).map(([heading, text]) => (
          <View key={heading} accessible className="gap-1 rounded-xl bg-page px-4 py-3">
            <Text weight="semibold">{heading}</Text>
            <Text variant="label" tone="secondary">
              {text}
            </Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
