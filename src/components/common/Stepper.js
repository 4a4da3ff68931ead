import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import AppIconButton from "./AppIconButton";
import ControlLabel from "./ControlLabel";
import { getLockedLabel } from "./lockedLabel";

const LONG_PRESS_STEP_COUNT = 10;

/** With `onLockedPress`, the increase button becomes a lock at `max` and calls it. */
const Stepper = ({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  valueWidth = 40,
  onChange,
  onLockedPress,
}) => {
  const { announcer } = useServices();

  const changeBy = (offset) => {
    const newValue = Math.min(max, Math.max(min, value + offset));
    onChange(newValue);
    announcer.announceMessage(formatValue(newValue));
  };

  const getStepProps = (offset) => ({
    onPress: () => changeBy(offset),
    onLongPress: () => changeBy(offset * LONG_PRESS_STEP_COUNT),
  });

  const increaseProps =
    value >= max && onLockedPress
      ? {
          icon: "lock",
          size: 18,
          tone: "lock",
          label: getLockedLabel(`Increase ${label}`),
          onPress: onLockedPress,
        }
      : {
          icon: "plus",
          label: `Increase ${label}`,
          disabled: value >= max,
          ...getStepProps(step),
        };

  return (
    <View style={styles.row}>
      <AppIconButton
        isTonal
        icon="minus"
        label={`Decrease ${label}`}
        disabled={value <= min}
        {...getStepProps(-step)}
      />
      <ControlLabel
        variant="heading"
        align="center"
        aria-label={`${label}: ${formatValue(value)}`}
        style={{ width: valueWidth }}
      >
        {formatValue(value)}
      </ControlLabel>
      <AppIconButton isTonal {...increaseProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
});

export default Stepper;
