import { StyleSheet } from "react-native";
import AppText from "./AppText";

/** A small upper-case caption above a section or a result. */
const Overline = ({ tone = "secondaryText", style, ...textProps }) => (
  <AppText
    variant="overline"
    tone={tone}
    style={[styles.text, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  text: { textTransform: "uppercase" },
});

export default Overline;
