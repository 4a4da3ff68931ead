import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import IntegerField from "../common/IntegerField";
import NoRepeatSwitch from "./NoRepeatSwitch";

const FIELDS = [
  { name: "minText", label: "Min", isSigned: true },
  { name: "maxText", label: "Max", isSigned: true },
  { name: "countText", label: "How many", isSigned: false },
];

/** The most characters that a field shows whole when all three share a row. */
const MAX_SHARED_ROW_LENGTH = 6;

const NumberControls = ({ input, errors, onChange }) => {
  const { hasLargeText } = useScreenSize();
  const needsWideFields =
    hasLargeText ||
    FIELDS.some(({ name }) => input[name].length > MAX_SHARED_ROW_LENGTH);

  return (
    <>
      <View style={styles.fields}>
        {FIELDS.map(({ name, label, isSigned }) => (
          <View
            key={name}
            style={[styles.field, needsWideFields && styles.wideField]}
          >
            <AppText variant="label" tone="secondaryText" style={styles.label}>
              {label}
            </AppText>
            <IntegerField
              label={label}
              isSigned={isSigned}
              value={input[name]}
              hasError={Boolean(errors[name])}
              inputStyle={needsWideFields && styles.wideInput}
              onChangeText={(text) => onChange({ [name]: text })}
            />
          </View>
        ))}
      </View>
      {FIELDS.filter(({ name }) => errors[name]).map(({ name, label }) => (
        <InlineMessage key={name} message={`${label}: ${errors[name]}`} />
      ))}
      <NoRepeatSwitch
        value={input.noRepeatNumbers}
        onChange={(noRepeatNumbers) => onChange({ noRepeatNumbers })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  field: { flexBasis: "28%", flexGrow: 1, gap: SPACING.xs },
  wideField: { flexBasis: "45%" },
  wideInput: { fontSize: 15, paddingHorizontal: SPACING.sm },
  label: { paddingLeft: SPACING.xs },
});

export default NumberControls;
