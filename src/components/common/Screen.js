import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";
import ControlLabel from "./ControlLabel";

/**
 * A header above a body that shrinks for the keyboard. Android's edge-to-edge
 * mode disables adjustResize, so both platforms use KeyboardAvoidingView.
 */
const Screen = ({ title, leadingButton, trailingButtons, children }) => {
  const insets = useSafeAreaInsets();
  const { isShort } = useScreenSize();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={[styles.header, isShort && styles.shortHeader]}>
        {leadingButton}
        <ControlLabel
          role="heading"
          variant="title"
          style={[styles.title, !leadingButton && styles.insetTitle]}
        >
          {title}
        </ControlLabel>
        {trailingButtons}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    height: 64,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.sm,
  },
  shortHeader: { height: 48 },
  title: { flex: 1 },
  insetTitle: { marginLeft: SPACING.md },
});

export default Screen;
