import { useAction } from '@floodlit/hooks/writes';
import { WebUrl } from '@floodlit/league/api';
import { View } from 'react-native';
import { openInBrowser } from '@/shared/browser';
import { Button, Callout } from '@/shared/ui';

export function StreamButton({ url }: { url: string | null }) {
  const open = useAction(openInBrowser);
  if (!url || !WebUrl.safeParse(url).success) return null;
  return (
    <View className="gap-2 px-4">
      <Button icon="play" label="Watch stream" onPress={() => open.run(url)} />
      {open.failure !== undefined && (
        <Callout message="The stream couldn't be opened. Check that this phone has a browser." />
      )}
    </View>
  );
}
