import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS } from "../../config/layout";
import ControlLabel from "./ControlLabel";
import Touchable from "./Touchable";

/** `options` holds `{ value, label }`. Paper's SegmentedButtons cannot fit seven segments. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View
                style={[styles.indicator, { backgroundColor: colors.primary }]}
              />
            )}
            <ControlLabel
              tone={isSelected ? "onPrimary" : "secondaryText"}
              style={styles.label}
            >
              {option.label}
            </ControlLabel>
          </Touchable>
        );
      })}
    </View>
  );
};

const TRACK_INSET = 4;

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: TRACK_INSET,
    borderRadius: RADIUS.input,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE + 2,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
  },
  indicator: {
    position: "absolute",
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.small,
  },
  label: { fontSize: 14 },
});

export default SegmentedControl;
