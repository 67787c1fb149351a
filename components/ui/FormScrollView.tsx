import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Room below a focused field for its error text and chips. */
const FIELD_MARGIN = 72;

/** Keeps the focused field in view when the keyboard has reduced the scroll view's height. */
export function FormScrollView(scrollProps: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  // The type of `innerViewRef` excludes null. The ref is set before any effect runs.
  const contentRef = useRef<View>(null!);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // `measureLayout` reports nothing for a field outside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const minOffset = Math.min(y, y + height + FIELD_MARGIN - viewport.current.height);
          if (viewport.current.offset < minOffset)
            scrollViewRef.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
    />
  );
}
