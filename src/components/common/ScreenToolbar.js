import { View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";

/** Pins a control between the header and the scrolling body. */
const ScreenToolbar = ({ children }) => {
  const { isShort } = useScreenSize();
  return (
    <View
      style={[
        CONTENT_COLUMN,
        { paddingBottom: isShort ? SPACING.sm : SPACING.md },
      ]}
    >
      {children}
    </View>
  );
};

export default ScreenToolbar;
