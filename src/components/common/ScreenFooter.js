import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";

/** Pins the main button below the scrolling body. */
const ScreenFooter = ({ ignoresTouches = false, children }) => {
  const { isShort } = useScreenSize();
  return (
    <View
      style={[
        styles.footer,
        isShort && styles.shortFooter,
        ignoresTouches && styles.inert,
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingTop: SPACING.md },
  shortFooter: { paddingTop: SPACING.sm },
  inert: { pointerEvents: "none" },
});

export default ScreenFooter;
