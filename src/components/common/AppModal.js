import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { useSettings } from "../../context/SettingsContext";
import FeedbackHost from "./FeedbackHost";

/**
 * A native modal: it confines screen-reader focus, and Android Back calls
 * `onRequestClose`. Paper's Modal does neither for the content behind it.
 */
const AppModal = ({
  isVisible = true,
  isCentered = false,
  onRequestClose,
  onShow,
  children,
}) => {
  const { colors } = useTheme();
  const { isMotionReduced } = useSettings();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onRequestClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.column,
            isCentered && styles.centered,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      <FeedbackHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  column: {
    ...CONTENT_COLUMN,
    flex: 1,
    maxWidth: 480,
    paddingVertical: SPACING.md,
  },
  centered: { justifyContent: "center", maxWidth: 364 },
});

export default AppModal;
