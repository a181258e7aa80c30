import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Text } from '../ui';
import { Scrim } from './Scrim';
import { useKeyboardMargins } from './useKeyboardMargins';

export interface SheetProps {
  open: boolean;
  title: string;
  /** Called by the Close button, a tap outside, a swipe down, Escape and Android's back button. */
  onClose: () => void;
  /** The main Button. It is paired with one that closes the sheet. */
  action?: ReactNode;
  cancelLabel?: string;
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View className="rounded-t-3xl bg-card" style={style} />
);
const Handle = () => <View className="mb-1 mt-2 h-1 w-10 self-center rounded-full bg-muted" />;

export function Panel({ open, title, onClose, action, cancelLabel = 'Cancel', children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const keyboardMargins = useKeyboardMargins();
  const sheet = useRef<BottomSheet>(null);
  const [swipes, setSwipes] = useState(0);
  // Also runs after a swipe, so that a sheet whose owner keeps it open comes back up.
  useEffect(() => (open ? sheet.current?.expand() : sheet.current?.close()), [open, swipes]);

  function onSwipedAway() {
    onClose();
    setSwipes((count) => count + 1);
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, ...keyboardMargins }}>
      <Scrim onPress={onClose} />
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        topInset={insets.top + 16}
        backgroundComponent={Background}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={open ? onSwipedAway : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-4" style={{ paddingBottom: Math.max(insets.bottom, 16) }}>
            <View className="-mb-1 -mr-2 flex-row items-center">
              <Text role="heading" aria-level={2} variant="section" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close-outline" label="Close" tone="secondary" onPress={onClose} />
            </View>
            {children}
            {action && (
              <View className="mt-2 flex-row flex-wrap gap-2">
                <View className="min-w-[45%] max-w-full grow">
                  <Button kind="secondary" label={cancelLabel} onPress={onClose} />
                </View>
                <View className="min-w-[45%] max-w-full grow">{action}</View>
              </View>
            )}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
