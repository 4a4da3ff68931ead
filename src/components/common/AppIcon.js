import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "react-native-paper";

/** A decorative icon, hidden from screen readers. `tone` names a theme color. */
const AppIcon = ({ name, size = 20, tone = "text" }) => {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
};

export default AppIcon;
