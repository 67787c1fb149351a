import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Room below a focused field for its error text and chips. */
const FIELD_MARGIN = 72;

/** Keeps the focused field in view when the keyboard has reduced the scroll view's height. */
export function FormScrollView({
  ref,
  onScroll,
  onLayout,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  // The types of `innerViewRef` and `ref` exclude null. Both are set before any effect runs.
  const scrollViewRef = useRef<ScrollView>(null!);
  const contentRef = useRef<View>(null!);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  function revealFocusedField(): void {
    if (!Keyboard.isVisible()) return;
    // `measureLayout` reports nothing for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = Math.min(y, y + height + FIELD_MARGIN - viewport.current.height);
        if (viewport.current.offset < minOffset) scrollViewRef.current.scrollTo({ y: minOffset });
      },
    );
  }

  // iOS changes the layout before `keyboardDidShow` and Android after it, so both are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
        onLayout?.(event);
      }}
    />
  );
}
