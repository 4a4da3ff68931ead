import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { MAX_DICE_MODIFIER } from "../../config/limits";
import { formatDiceNotation } from "../../domain/diceText";
import { parseInteger } from "../../domain/integerText";
import { formatInteger } from "../../domain/text";
import AppButton from "../common/AppButton";
import AppChip from "../common/AppChip";
import AppIconButton from "../common/AppIconButton";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import IntegerField from "../common/IntegerField";
import TopSheet from "../common/TopSheet";

const KEEP_LABELS = {
  all: "All dice",
  highest: "Highest",
  lowest: "Lowest",
  dropLowest: "All but the lowest",
};

const formatSigned = (value) =>
  value > 0 ? `+${value}` : formatInteger(value);

const DiceOptionsSheet = ({ input, onSubmit, onClose }) => {
  const [keep, setKeep] = useState(input.keep);
  const [modifierText, setModifierText] = useState(
    formatSigned(input.modifier),
  );
  const { value: modifier = 0, error } = parseInteger(modifierText, {
    min: -MAX_DICE_MODIFIER,
    max: MAX_DICE_MODIFIER,
  });

  const getStepProps = (offset) => ({
    isTonal: true,
    disabled: Math.abs(modifier + offset) > MAX_DICE_MODIFIER,
    onPress: () => setModifierText(formatSigned(modifier + offset)),
  });

  return (
    <TopSheet
      title="Roll options"
      onClose={onClose}
      footer={
        <AppButton
          label={`Use ${formatDiceNotation({ ...input, keep, modifier })}`}
          disabled={Boolean(error)}
          onPress={() => onSubmit({ keep, modifier })}
        />
      }
    >
      <View style={styles.modifierRow}>
        <AppText variant="bodyStrong" style={styles.modifierLabel}>
          Modifier
        </AppText>
        <AppIconButton
          icon="minus"
          label="Decrease modifier"
          {...getStepProps(-1)}
        />
        <IntegerField
          isSigned
          label="Modifier"
          value={modifierText}
          hasError={Boolean(error)}
          style={styles.modifierField}
          inputStyle={styles.modifierInput}
          onChangeText={setModifierText}
        />
        <AppIconButton
          icon="plus"
          label="Increase modifier"
          {...getStepProps(1)}
        />
      </View>
      {error && <InlineMessage message={error} />}
      <AppText variant="bodyStrong">Which dice count</AppText>
      <View style={styles.keepGrid}>
        {Object.entries(KEEP_LABELS).map(([value, label]) => (
          <AppChip
            key={value}
            label={label}
            isSelected={value === keep}
            style={styles.keepChip}
            onPress={() => setKeep(value)}
          />
        ))}
      </View>
      {keep !== "all" && input.count === 1 && (
        <InlineMessage
          severity="info"
          message="A single die always counts. Add a die to use this."
        />
      )}
    </TopSheet>
  );
};

const styles = StyleSheet.create({
  modifierRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  modifierLabel: { flex: 1 },
  modifierField: { width: 72 },
  modifierInput: { paddingHorizontal: 0, textAlign: "center" },
  keepGrid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  keepChip: { flexBasis: "40%", flexGrow: 1 },
});

export default DiceOptionsSheet;
