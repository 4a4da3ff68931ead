import { Text, useTheme } from "react-native-paper";

/** `variant` names a theme font and `tone` a theme color. */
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
      variant={variant}
      style={[{ color: colors[tone] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default AppText;
