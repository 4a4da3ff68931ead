import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/layout";
import AppIcon from "../common/AppIcon";
import ControlLabel from "../common/ControlLabel";
import Touchable from "../common/Touchable";

const PILL_HEIGHT = 24;

/** A small pill beside the notation, with a full-size touch target. */
const ClearOptionsButton = ({ onPress }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="Clear options"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.heroControl }]}>
        <AppIcon name="close" size={14} tone="onHero" />
        <ControlLabel variant="tiny" tone="onHero">
          Clear
        </ControlLabel>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    marginVertical: (PILL_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  pill: {
    height: PILL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
});

export default ClearOptionsButton;
