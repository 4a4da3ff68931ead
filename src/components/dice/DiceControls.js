import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { PRO_LIMITS } from "../../config/limits";
import { hasDiceOptions, isCustomDie } from "../../domain/dice";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppChip from "../common/AppChip";
import Stepper from "../common/Stepper";
import SurfaceCard from "../common/SurfaceCard";
import CustomDieSheet from "./CustomDieSheet";
import DiceOptionsSheet from "./DiceOptionsSheet";
import DieTypeControl from "./DieTypeControl";

/** `onChange` receives the changed fields of `input`. */
const DiceControls = ({ input, limits, onChange }) => {
  const navigation = useNavigation();
  const { isShort, isNarrow, hasLargeText } = useScreenSize();
  const showsIcons = !isNarrow && !hasLargeText;
  const [openSheet, setOpenSheet] = useState(null);
  const isCustom = isCustomDie(input.sides);

  const handleOpenPro = () => navigation.navigate("Pro");
  const handleCloseSheet = () => setOpenSheet(null);
  const handleSubmitSheet = (changes) => {
    onChange(changes);
    handleCloseSheet();
  };

  return (
    <SurfaceCard style={[styles.card, isShort && styles.shortCard]}>
      <DieTypeControl
        sides={input.sides}
        onChange={(sides) => onChange({ sides })}
      />
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        <AppChip
          label="Custom"
          icon={showsIcons ? "tune-variant" : undefined}
          isSelected={isCustom}
          isLocked={!limits.allowsCustomDice}
          style={styles.chip}
          onPress={
            limits.allowsCustomDice
              ? () => setOpenSheet("custom")
              : handleOpenPro
          }
        />
        <AppChip
          label="Options"
          icon={showsIcons ? "plus-minus-variant" : undefined}
          isSelected={hasDiceOptions(input)}
          style={styles.chip}
          onPress={() => setOpenSheet("options")}
        />
        <Stepper
          label="dice count"
          value={input.count}
          min={1}
          max={limits.maxDiceCount}
          valueWidth={32}
          onChange={(count) => onChange({ count })}
          onLockedPress={
            limits.maxDiceCount < PRO_LIMITS.maxDiceCount
              ? handleOpenPro
              : undefined
          }
        />
      </View>
      {openSheet === "custom" && (
        <CustomDieSheet
          initialText={isCustom ? String(input.sides) : ""}
          onSubmit={handleSubmitSheet}
          onClose={handleCloseSheet}
        />
      )}
      {openSheet === "options" && (
        <DiceOptionsSheet
          input={input}
          onSubmit={handleSubmitSheet}
          onClose={handleCloseSheet}
        />
      )}
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { padding: 10 },
  shortCard: { gap: SPACING.xs, padding: 6 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
  },
  narrowRow: { gap: 3 },
  chip: { flexGrow: 1 },
});

export default DiceControls;
