import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS } from "../../config/layout";
import AppIcon from "./AppIcon";
import ControlLabel from "./ControlLabel";
import { getLockedLabel } from "./lockedLabel";
import Touchable from "./Touchable";

const VARIANT_TONES = {
  outlined: { fill: "surface", border: "border", content: "text" },
  tonal: { fill: "primaryContainer", content: "primary" },
  selected: { fill: "primaryContainer", border: "primary", content: "primary" },
  hero: { fill: "heroControl", content: "onHero" },
};

const AppChip = ({
  label,
  accessibleLabel = label,
  icon,
  isSelected,
  isLocked = false,
  variant = isSelected ? "selected" : "outlined",
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_TONES[variant];

  return (
    <Touchable
      aria-label={isLocked ? getLockedLabel(accessibleLabel) : accessibleLabel}
      aria-selected={isSelected}
      style={[
        styles.chip,
        { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        variant === "hero" && styles.pill,
        style,
      ]}
      {...touchableProps}
    >
      {isLocked && <AppIcon name="lock" size={15} tone="lock" />}
      {icon && !isLocked && <AppIcon name={icon} size={17} tone={content} />}
      <ControlLabel tone={content}>{label}</ControlLabel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.input,
  },
  pill: { borderRadius: MIN_TOUCH_SIZE / 2 },
});

export default AppChip;
