import { useContext, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/layout";
import { ScrollBodyContext } from "./ScrollBody";

/** `label` is the accessibility label; `left` and `right` sit inside the border. */
const TextField = ({
  ref,
  label,
  hasError = false,
  left,
  right,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { colors, fonts, dark } = useTheme();
  const { setFocusedInput } = useContext(ScrollBodyContext);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => inputRef.current);

  const handleFocusChange = (hasFocus) => {
    setIsFocused(hasFocus);
    setFocusedInput(hasFocus ? inputRef.current : null);
  };

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.background, borderColor: colors.border },
        style,
        isFocused && { borderColor: colors.primary },
        hasError && { borderColor: colors.error },
      ]}
    >
      {left}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[
          styles.input,
          { color: colors.text, fontFamily: fonts.body.fontFamily },
          inputStyle,
        ]}
        {...inputProps}
      />
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    fontSize: 15,
    // The field's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

export default TextField;
