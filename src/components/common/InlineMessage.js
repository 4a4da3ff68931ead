import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/layout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import ControlLabel from "./ControlLabel";
import Touchable from "./Touchable";

const SEVERITY_STYLES = {
  error: {
    icon: "alert-circle-outline",
    fill: "errorContainer",
    tone: "error",
  },
  warning: { icon: "alert-outline", fill: "warningContainer", tone: "warning" },
  info: {
    icon: "information-outline",
    fill: "primaryContainer",
    tone: "primary",
  },
};

/** A message beside its cause, announced when it appears. `action` is `{ label, onPress }`. */
const InlineMessage = ({ message, severity = "error", action }) => {
  const { colors } = useTheme();
  const { hasLargeText } = useScreenSize();
  const { icon, fill, tone } = SEVERITY_STYLES[severity];

  useAnnouncement(message);

  return (
    <View style={[styles.container, { backgroundColor: colors[fill] }]}>
      <AppIcon name={icon} size={18} tone={tone} />
      <AppText
        role="alert"
        variant="caption"
        tone={tone}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, hasLargeText && styles.actionOnOwnLine]}
        >
          <ControlLabel tone={tone} style={styles.actionLabel}>
            {action.label}
          </ControlLabel>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionOnOwnLine: { width: "100%" },
  actionLabel: { textDecorationLine: "underline" },
});

export default InlineMessage;
