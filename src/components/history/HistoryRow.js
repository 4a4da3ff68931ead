import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { TOOL_DISPLAY } from "../../config/tools";
import { describeResult } from "../../domain/resultDescription";
import { formatTime } from "../../domain/time";
import { useScreenSize } from "../../hooks/useScreenSize";
import ControlLabel from "../common/ControlLabel";
import ListRow from "../common/ListRow";
import SwipeToDelete from "../common/SwipeToDelete";
import Touchable from "../common/Touchable";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

/** The rows of one day join into a card, which `isFirst` and `isLast` round off. */
const HistoryRow = ({ result, isFirst, isLast, onOpen, onDelete }) => {
  const { colors } = useTheme();
  const { hasLargeText } = useScreenSize();
  const { title, subtitle } = describeResult(result);
  const time = formatTime(result.createdAt);

  const handleDelete = () => onDelete(result.id);

  const renderRow = (isSwiping) => (
    <Touchable
      testID="history-row"
      aria-label={`${title}, ${subtitle}, ${time}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "delete" && handleDelete()
      }
      disabled={isSwiping}
      onPress={() => onOpen(result.id)}
      style={[isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <ListRow
        icon={TOOL_DISPLAY[result.tool].icon}
        title={title}
        description={subtitle}
        numberOfLines={hasLargeText ? 2 : 1}
      >
        <ControlLabel variant="caption" tone="secondaryText">
          {time}
        </ControlLabel>
      </ListRow>
    </Touchable>
  );

  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { borderColor: colors.border },
      ]}
    >
      <SwipeToDelete onDelete={handleDelete} renderRow={renderRow} />
    </View>
  );
};

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  firstRow: { paddingTop: SPACING.xs },
  lastRow: { paddingBottom: SPACING.xs },
});

export default memo(HistoryRow);
