import { createContext, useImperativeHandle, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";

/**
 * `revealView(view)` scrolls down until a descendant is in view. A text input calls
 * `setFocusedInput` with itself on focus, and with null on blur.
 */
export const ScrollBodyContext = createContext(null);

/**
 * A screen's scrolling column, at least as tall as its viewport. It keeps the
 * focused input in view when the keyboard shrinks the viewport. `ref` exposes
 * `scrollToOffset(y)`.
 */
const ScrollBody = ({ ref, onLayout, children }) => {
  const { isShort } = useScreenSize();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    scrollToOffset: (y) => scrollViewRef.current.scrollTo({ y }),
  }));

  const revealView = (view) => {
    view?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minScrollTop =
        top + height + SPACING.xl - viewportRef.current.height;
      if (viewportRef.current.top < minScrollTop) {
        scrollViewRef.current?.scrollTo({ y: minScrollTop });
      }
    });
  };

  const setFocusedInput = (input) => {
    focusedInputRef.current = input;
    revealView(input);
  };

  const handleLayout = (event) => {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealView(focusedInputRef.current);
    onLayout?.(event);
  };

  const handleScroll = (event) => {
    viewportRef.current.top = event.nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={50}
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isShort && styles.shortContent]}
      >
        <ScrollBodyContext value={{ revealView, setFocusedInput }}>
          {children}
        </ScrollBodyContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md },
  shortContent: { gap: SPACING.sm },
});

export default ScrollBody;
