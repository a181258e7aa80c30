import { WebUrl } from '@floodlit/league/api';
import { View } from 'react-native';
import { openInBrowser } from '@/shared/browser';
import { Button, Notice } from '@/shared/ui';
import { useAction } from '@/shared/useAction';

export function StreamButton({ url }: { url: string | null }) {
  const open = useAction(openInBrowser);
  if (!url || !WebUrl.safeParse(url).success) return null;
  return (
    <View className="gap-2 px-4">
      <Button icon="play" label="Watch stream" onPress={() => open.run(url)} />
      {open.failure !== undefined && (
        <Notice message="The stream couldn't be opened. Check that this phone has a browser." />
      )}
    </View>
  );
}
