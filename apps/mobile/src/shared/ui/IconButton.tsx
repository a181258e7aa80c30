import type { ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  repeats?: boolean;
  tone?: ColorName;
}

export function IconButton({ icon, tone, ...props }: Props) {
  return (
    <Touchable className="items-center justify-center rounded-full" {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
