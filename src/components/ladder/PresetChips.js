import { StyleSheet, View } from "react-native";
import { PRIZE_PRESETS } from "../../domain/ladderInput";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppChip from "../common/AppChip";

const PRESET_ICONS = {
  oneWinner: "trophy-outline",
  whoPays: "cash",
  ranking: "podium-gold",
};

const PresetChips = ({ presetId, onSelect }) => {
  const { isNarrow, hasLargeText } = useScreenSize();
  return (
    <View style={styles.row}>
      {Object.entries(PRIZE_PRESETS).map(([id, { label }]) => (
        <AppChip
          key={id}
          label={label}
          icon={isNarrow || hasLargeText ? undefined : PRESET_ICONS[id]}
          isSelected={id === presetId}
          accessibilityHint="Fills in the prizes"
          onPress={() => onSelect(id)}
          style={styles.chip}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  chip: { flexGrow: 1, flexShrink: 1 },
});

export default PresetChips;
