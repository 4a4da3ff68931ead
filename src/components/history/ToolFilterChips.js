import { ScrollView, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { TOOL_DISPLAY } from "../../config/tools";
import AppChip from "../common/AppChip";

const FILTERS = [
  { tool: null, label: "All" },
  ...Object.entries(TOOL_DISPLAY).map(([tool, { label }]) => ({ tool, label })),
];

const ToolFilterChips = ({ selectedTool, onSelect }) => (
  <View style={styles.container}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map(({ tool, label }) => (
        <AppChip
          key={label}
          label={label}
          accessibleLabel={`${label} results`}
          isSelected={tool === selectedTool}
          style={styles.chip}
          onPress={() => onSelect(tool)}
        />
      ))}
    </ScrollView>
  </View>
);

const styles = StyleSheet.create({
  container: {
    ...CONTENT_COLUMN,
    paddingHorizontal: 0,
    paddingBottom: SPACING.xs,
  },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
  chip: { paddingHorizontal: SPACING.md },
});

export default ToolFilterChips;
