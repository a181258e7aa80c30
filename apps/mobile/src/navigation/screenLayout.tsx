import { InView, ScreenReads } from '@floodlit/hooks/reads';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** Gives each screen its own "last synced", and lets it rest while another is in front. */
function ScreenScope({ children }: Props) {
  return (
    <InView isInView={useIsFocused()}>
      <ScreenReads>{children}</ScreenReads>
    </InView>
  );
}

/** A navigator calls this, where it would mount a component. */
export const screenLayout = ({ children }: Props) => <ScreenScope>{children}</ScreenScope>;
