import { Platform, StyleSheet } from "react-native";
import TextField from "./TextField";

// The iOS numeric keypads have no minus sign.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

const IntegerField = ({ isSigned = false, inputStyle, ...fieldProps }) => (
  <TextField
    selectTextOnFocus
    keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : "number-pad"}
    returnKeyType="done"
    inputStyle={[styles.input, inputStyle]}
    {...fieldProps}
  />
);

const styles = StyleSheet.create({
  input: { fontSize: 17, fontWeight: "700" },
});

export default IntegerField;
