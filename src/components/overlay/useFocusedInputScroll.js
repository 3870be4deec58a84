import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { spacing } from '../../styles/theme';

/**
 * Returns the props that keep the focused input in view when the keyboard shrinks a ScrollView,
 * which iOS does not do for a multiline input. KeyboardAwareScrollView assumes that the keyboard
 * covers the view instead.
 * @returns {{ ref: React.Ref, onLayout: (event: import('react-native').LayoutChangeEvent) => void }}
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    function scrollToInput(_left, top, _width, height) {
      const offset = top + height + spacing.lg - viewportHeightRef.current;
      scrollViewRef.current.scrollTo({ y: Math.max(offset, 0) });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scrollViewRef.current?.getInnerViewRef();
      if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  return { ref: scrollViewRef, onLayout: handleLayout };
}
