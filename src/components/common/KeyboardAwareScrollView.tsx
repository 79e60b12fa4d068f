import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Leaves room for the hint or the error below a field.
const FIELD_MARGIN = 32;

/** Scrolls the focused field into view once the keyboard has shortened the scroll view. */
export function KeyboardAwareScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToField(
      _x: number,
      y: number,
      _width: number,
      height: number,
    ) {
      const requiredOffset =
        y + height + FIELD_MARGIN - viewport.current.height;
      if (requiredOffset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // measureLayout calls back only for a field inside this scroll view.
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          scrollToField,
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
