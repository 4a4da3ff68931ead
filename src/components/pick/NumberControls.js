import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { NUMBER_FIELDS } from "../../domain/pickInput";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppText from "../common/AppText";
import IntegerField from "../common/IntegerField";
import NoRepeatSwitch from "./NoRepeatSwitch";

/** The most characters that a field shows whole when all three share a row. */
const MAX_SHARED_ROW_LENGTH = 6;

const NumberControls = ({ input, invalidField, onChange }) => {
  const { hasLargeText } = useScreenSize();
  const needsWideFields =
    hasLargeText ||
    NUMBER_FIELDS.some(
      ({ name }) => input[name].length > MAX_SHARED_ROW_LENGTH,
    );

  return (
    <>
      <View style={styles.fields}>
        {NUMBER_FIELDS.map(({ name, label, bounds }) => (
          <View
            key={name}
            style={[styles.field, needsWideFields && styles.wideField]}
          >
            <AppText variant="label" tone="secondaryText" style={styles.label}>
              {label}
            </AppText>
            <IntegerField
              label={label}
              isSigned={bounds.min < 0}
              value={input[name]}
              hasError={name === invalidField}
              inputStyle={needsWideFields && styles.wideInput}
              onChangeText={(text) => onChange({ [name]: text })}
            />
          </View>
        ))}
      </View>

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
