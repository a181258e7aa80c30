import { View } from 'react-native';
import { accountRoutes } from '@floodlit/league/accounts';
import { openInBrowser } from '@/shared/browser';
import { Text, Touchable } from '@/shared/ui';
import { useRead } from '@/state';

/** Ends `lead` with "league website". The whole note is the link, when the league has given one. */
export function JoinNote({ lead }: { lead: string }) {
  const website = useRead(accountRoutes.about).data?.websiteUrl;
  const note = (
    <Text variant="label" tone="secondary" className="text-center">
      {lead}{' '}
      <Text variant="label" weight={website ? 'semibold' : 'regular'} tone={website ? 'link' : 'secondary'}>
        league&nbsp;website
      </Text>
      .
    </Text>
  );
  if (!website) return <View className="min-h-11 justify-center">{note}</View>;
  return (
    <Touchable
      role="link"
      label={`${lead} league website.`}
      className="justify-center"
      onPress={() => openInBrowser(website)}
    >
      {note}
    </Touchable>
  );
}
