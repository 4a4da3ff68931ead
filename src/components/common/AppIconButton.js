import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS } from "../../config/layout";
import AppIcon from "./AppIcon";
import Touchable from "./Touchable";

const AppIconButton = ({
  icon,
  label,
  isTonal = false,
  tone = isTonal ? "primary" : "secondaryText",
  size = 22,
  style,
  children,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isTonal && { backgroundColor: colors.primaryContainer },
        style,
      ]}
      {...touchableProps}
    >
      <AppIcon name={icon} size={size} tone={tone} />
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.input,
  },
});

export default AppIconButton;
