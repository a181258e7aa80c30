import { useState } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { lazily } from '../lazily';
import type { SheetProps } from './Panel';
import { Scrim } from './Scrim';

const Panel = lazily(async () => (await import('./Panel')).Panel);

/** A bottom sheet. The Modal around it makes it a dialog: above the tab bar, with focus kept inside. */
export function Sheet(props: SheetProps) {
  const { open, title, onClose } = props;
  // A screen may hold a sheet for each of its rows, and even a closed Modal costs time to mount.
  const [hasOpened, setHasOpened] = useState(open);
  if (open && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;
  return (
    <Modal
      visible={open}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/65">
        <Scrim onPress={onClose} />
        <View className="w-full max-w-column flex-1 self-center">
          {/* A new title is a new question, so it rises afresh. */}
          <Panel key={title} {...props} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
