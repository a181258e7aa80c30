import { colors, withAlpha } from '@floodlit/client/theme';
import { useAction } from '@floodlit/hooks/writes';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../ui';
import { MeasuredTop } from './headerHeight';
import { OfflineBanner } from './OfflineBanner';

/** How far the tab bar's centre button rises over a screen. */
export const RAISED_TAB_OVERHANG = 28;
const GUTTER = 16;

/** What scrolls fades out above the raised button, so that nothing can come to rest under it. */
const raisedTabRoom = (
  <View style={{ marginTop: -GUTTER, paddingBottom: RAISED_TAB_OVERHANG, pointerEvents: 'none' }}>
    <Gradient colors={[withAlpha(colors.page, 0), colors.page]} style={{ height: GUTTER }} />
  </View>
);

export interface FrameProps {
  /** Stays at the top. It clears the status bar itself, as Header does. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place of the main button. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** What stands around the part of a screen that scrolls, and the props for that part. */
export function Frame({
  header,
  footer,
  onRefresh,
  children,
}: FrameProps & { children: (scrolling: ScrollViewProps) => ReactNode }) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearance = aboveTabBar ? RAISED_TAB_OVERHANG + GUTTER : Math.max(insets.bottom, GUTTER);
  const refresh = useAction(() => onRefresh?.());

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      tintColor={colors.lime}
      colors={[colors.lime]}
      progressBackgroundColor={colors.raised}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <MeasuredTop of="frame">
        {header ?? <View style={{ height: insets.top }} />}
        <OfflineBanner />
      </MeasuredTop>
      {children({
        keyboardShouldPersistTaps: 'handled',
        indicatorStyle: 'white',
        refreshControl,
        contentContainerStyle: { flexGrow: 1, paddingBottom: footer || aboveTabBar ? GUTTER : clearance },
      })}
      {aboveTabBar && !footer && raisedTabRoom}
      {footer && (
        <View className="gap-2 border-t border-raised px-4 pt-3" style={{ paddingBottom: clearance }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
