import { StyleSheet, Text } from "react-native";
import { useTheme } from "react-native-paper";
import { TEXT_VARIANTS } from "../../config/theme";

/**
 * `variant` names one of TEXT_VARIANTS and `tone` a theme color. Paper's Text would
 * rebuild the variant's style on every render.
 */
const AppText = ({
  variant = "body",
  tone = "text",
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  return (
    <Text
      style={[styles[variant], styles[align], { color: colors[tone] }, style]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

export default AppText;
