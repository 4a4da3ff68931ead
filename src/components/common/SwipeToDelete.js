import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../config/layout";
import AppIcon from "./AppIcon";
import ControlLabel from "./ControlLabel";

const DELETE_THRESHOLD = 96;

/**
 * Calls `onDelete` after a swipe to the left. It resolves to whether the row was
 * deleted; if not, the row slides back. The gesture is invisible to screen readers,
 * so the row must offer deletion in another way too. `renderRow(isSwiping)` disables
 * its buttons during a swipe, whose release would otherwise count as a press.
 */
const SwipeToDelete = ({ onDelete, renderRow }) => {
  const { colors } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const swipeableRef = useRef(null);

  const handleOpen = async () => {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  };

  const renderBackground = () => (
    <View
      aria-hidden
      style={[styles.background, { backgroundColor: colors.error }]}
    >
      <AppIcon name="trash-can-outline" tone="onError" />
      <ControlLabel tone="onError">Delete</ControlLabel>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderBackground}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleOpen}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {renderRow(isSwiping)}
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});

export default SwipeToDelete;
