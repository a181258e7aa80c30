import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@floodlit/client/theme';
import { useAction } from '../useAction';
import { OfflineBanner } from './OfflineBanner';

/** How far the tab bar's centre button rises over a screen. */
export const RAISED_TAB_OVERHANG = 28;
const GUTTER = 16;

interface Props {
  /** Stays at the top. It clears the status bar itself, as Header does. */
  header?: ReactNode;
  /** Scrolls above the children, from edge to edge. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place of the main button. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({ header, hero, footer, onRefresh, children }: Props) {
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
      {header ?? <View style={{ height: insets.top }} />}
      <OfflineBanner />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        refreshControl={refreshControl}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? GUTTER : clearance }}
      >
        {hero}
        <View className="grow gap-3 px-4 pt-3">{children}</View>
      </ScrollView>
      {footer && (
        <View className="gap-2 border-t border-raised px-4 pt-3" style={{ paddingBottom: clearance }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
