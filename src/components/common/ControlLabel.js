import { StyleSheet } from "react-native";
import { CONTROL_MAX_FONT_SCALE } from "../../config/layout";
import AppText from "./AppText";

/** One line of text in a control of fixed width: it shrinks instead of clipping. */
const ControlLabel = ({ variant = "label", style, ...textProps }) => (
  <AppText
    variant={variant}
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
    style={[styles.label, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  // Shrinking cannot reduce a fixed line height, so iOS would shrink to its minimum size.
  label: { flexShrink: 1, lineHeight: null },
});

export default ControlLabel;
