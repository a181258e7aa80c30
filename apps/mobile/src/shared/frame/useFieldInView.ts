import { useRef } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room for the hint or the error under a field. */
const MARGIN = 48;

/**
 * Props for a ScrollView, which keep the focused field in view as the keyboard shortens it or the text
 * grows. A browser does this itself. iOS knows nothing of a footer, and leaves a multiline field hidden.
 */
export function useFieldInView() {
  const ref = useRef<ScrollView>(null);
  const shown = useRef({ top: 0, height: Infinity });

  function reveal() {
    const content = ref.current?.getNativeScrollRef();
    if (!content) return;
    // A field on another screen or in a sheet can't be measured against this view, and is left alone.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top, _width, height) => {
      const y = top + height + MARGIN - shown.current.height;
      if (y > shown.current.top) ref.current?.scrollTo({ y });
    });
  }

  const handlers: ScrollViewProps = {
    onScroll({ nativeEvent }) {
      shown.current.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      shown.current.height = nativeEvent.layout.height;
      reveal();
    },
    onContentSizeChange: reveal,
  };
  return Platform.OS === 'web' ? {} : { ref, ...handlers };
}
