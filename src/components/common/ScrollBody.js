import { createContext, useCallback, useImperativeHandle, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";

/** A function that a text input calls with itself on focus, and with null on blur. */
export const FocusedInputContext = createContext(() => {});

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

  const revealInput = useCallback((input) => {
    focusedInputRef.current = input;
    input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minScrollTop =
        top + height + SPACING.xl - viewportRef.current.height;
      if (viewportRef.current.top < minScrollTop) {
        scrollViewRef.current?.scrollTo({ y: minScrollTop });
      }
    });
  }, []);

  const handleLayout = (event) => {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealInput(focusedInputRef.current);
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
        <FocusedInputContext value={revealInput}>
          {children}
        </FocusedInputContext>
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
