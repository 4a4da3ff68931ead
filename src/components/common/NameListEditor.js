import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import {
  describeDuplicates,
  removeDuplicates,
  splitInlineList,
} from "../../domain/nameList";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppText from "./AppText";
import InlineMessage from "./InlineMessage";
import TextField from "./TextField";

/** A one-entry-per-line editor. `list` is the result of `inspectNameList(text)`. */
const NameListEditor = ({
  ref,
  label,
  text,
  list,
  maxCount,
  placeholder,
  flagsDuplicates = true,
  errorAction,
  onChangeText,
}) => {
  const { isShort } = useScreenSize();
  const { names, error, canSplit } = list;
  const duplicateMessage = flagsDuplicates && describeDuplicates(names);

  const replaceNames = (newNames) => onChangeText(newNames.join("\n"));

  return (
    <>
      <View style={styles.captionRow}>
        <AppText variant="caption" tone="secondaryText" style={styles.hint}>
          Type or paste, one per line
        </AppText>
        <AppText
          variant="label"
          tone={names.length > maxCount ? "error" : "secondaryText"}
        >
          {`${names.length} of ${maxCount}`}
        </AppText>
      </View>
      <TextField
        ref={ref}
        multiline
        label={label}
        value={text}
        placeholder={placeholder}
        autoCapitalize="words"
        hasError={Boolean(error)}
        inputStyle={[styles.input, isShort && styles.shortInput]}
        onChangeText={onChangeText}
      />
      {error && <InlineMessage message={error} action={errorAction} />}
      {canSplit && (
        <InlineMessage
          severity="info"
          message="This counts as one entry. Is it a list?"
          action={{
            label: "Split it",
            onPress: () => replaceNames(splitInlineList(text)),
          }}
        />
      )}
      {duplicateMessage && (
        <InlineMessage
          severity="warning"
          message={duplicateMessage}
          action={{
            label: "Remove extras",
            onPress: () => replaceNames(removeDuplicates(names)),
          }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  captionRow: { flexDirection: "row", gap: SPACING.sm },
  hint: { flex: 1 },
  input: {
    height: 196,
    paddingVertical: SPACING.sm,
    lineHeight: 22,
    textAlignVertical: "top",
  },
  shortInput: { height: 130 },
});

export default NameListEditor;
