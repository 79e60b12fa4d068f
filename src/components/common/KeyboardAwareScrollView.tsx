import { useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';
import {
  ScrollIntoViewContext,
  type ScrollIntoView,
} from '../../contexts/ScrollIntoViewContext';

// Leaves room for the label above a field, and the hint or the error below it.
const FIELD_MARGIN = 32;

/** Provides ScrollIntoViewContext, and scrolls to the focused field once the keyboard has shortened the scroll view. */
export function KeyboardAwareScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback<ScrollIntoView>(field => {
    if (!field || !contentRef.current) {
      return;
    }
    // measureLayout calls back only for a field inside this scroll view.
    field.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const { offset, height: viewportHeight } = viewport.current;
      const minOffset = y + height + FIELD_MARGIN - viewportHeight;
      const maxOffset = Math.max(y - FIELD_MARGIN, 0);
      if (offset < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      } else if (offset > maxOffset) {
        scrollViewRef.current?.scrollTo({ y: maxOffset });
      }
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollIntoView]);

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        contentContainerStyle={styles.contentContainer}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          viewport.current.offset = nativeEvent.contentOffset.y;
        }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={contentContainerStyle}
        >
          {children}
        </View>
      </ScrollView>
    </ScrollIntoViewContext>
  );
}

const styles = StyleSheet.create({
  contentContainer: { flexGrow: 1 },
});
