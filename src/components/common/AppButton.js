import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppIcon from "./AppIcon";
import ControlLabel from "./ControlLabel";
import Touchable from "./Touchable";

const VARIANT_TONES = {
  primary: { fill: "primary", content: "onPrimary" },
  tonal: { fill: "primaryContainer", content: "primary" },
  text: { fill: null, content: "primary" },
  danger: { fill: "error", content: "onError" },
  hero: { fill: "onHero", content: "heroStart" },
};

const AppButton = ({
  label,
  icon,
  variant = "primary",
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  const { fill, content } = VARIANT_TONES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        (isShort || !fill) && styles.shortButton,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <AppIcon name={icon} size={22} tone={content} />}
      <ControlLabel variant={fill ? "subtitle" : "bodyStrong"} tone={content}>
        {label}
      </ControlLabel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
  },
  shortButton: { minHeight: 48 },
});

export default AppButton;
