import { StyleSheet } from "react-native";
import AppText from "../common/AppText";

const getFontSize = (slotWidth) => {
  if (slotWidth >= 96) {
    return 14;
  }
  return slotWidth >= 48 ? 12 : 11;
};

/** Ellipsized text in a board slot. The list below the board carries it whole and scalable. */
const BoardLabel = ({ slotWidth, style, ...textProps }) => (
  <AppText
    variant="tiny"
    align="center"
    numberOfLines={1}
    allowFontScaling={false}
    style={[styles.label, { fontSize: getFontSize(slotWidth) }, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  label: { alignSelf: "stretch", lineHeight: 18 },
});

export default BoardLabel;
