import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Frame, type FrameProps } from './Frame';
import { MeasuredTop } from './headerHeight';
import { useFieldInView } from './useFieldInView';

interface Props extends FrameProps {
  /** Scrolls above the children, from edge to edge. */
  hero?: ReactNode;
  /** The hero takes the room that the children leave. */
  heroGrows?: boolean;
  children: ReactNode;
}

export function Screen({ hero, heroGrows, children, ...frame }: Props) {
  const keepingFieldInView = useFieldInView();
  return (
    <Frame {...frame}>
      {(scrolling) => (
        // Focusable, so that a keyboard can scroll a screen that holds no control.
        <ScrollView {...scrolling} tabIndex={0} {...keepingFieldInView}>
          {hero && (
            <MeasuredTop of="hero" className={heroGrows ? 'grow-[100]' : undefined}>
              {hero}
            </MeasuredTop>
          )}
          <View className="grow gap-3 px-4 pt-3">{children}</View>
        </ScrollView>
      )}
    </Frame>
  );
}
