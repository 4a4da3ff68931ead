import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import {
  CONTENT_COLUMN,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from "../../config/layout";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import ControlLabel from "./ControlLabel";
import Touchable from "./Touchable";

const ToastCard = ({ message, isError, onUndo, onHide }) => {
  const { colors } = useTheme();

  const handleUndo = () => {
    onHide();
    onUndo();
  };

  return (
    // A toast covers the header, so a tap dismisses it.
    <Pressable accessible={false} onPress={onHide} style={CONTENT_COLUMN}>
      <View
        style={[
          styles.card,
          {
            backgroundColor: colors.toast,
            boxShadow: `0 8px 24px ${colors.raisedShadow}`,
          },
        ]}
      >
        <AppIcon
          name={isError ? "alert-circle" : "check-circle"}
          size={22}
          tone={isError ? "toastError" : "toastAction"}
        />
        <AppText role="alert" tone="onToast" style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <Touchable aria-label="Undo" onPress={handleUndo} style={styles.undo}>
            <ControlLabel variant="bodyStrong" tone="toastAction">
              Undo
            </ControlLabel>
          </Touchable>
        )}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  undo: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default ToastCard;
