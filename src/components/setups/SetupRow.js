import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import { TOOL_DISPLAY } from "../../config/tools";
import { describeSetup } from "../../domain/setups";
import AppIcon from "../common/AppIcon";
import AppIconButton from "../common/AppIconButton";
import ListRow from "../common/ListRow";
import { getLockedLabel } from "../common/lockedLabel";
import SurfaceCard from "../common/SurfaceCard";
import SwipeToDelete from "../common/SwipeToDelete";
import Touchable from "../common/Touchable";

/** A locked setup can only be pressed, and not renamed or deleted. */
const SetupRow = ({ setup, isLocked, onPress, onRename, onDelete }) => {
  const description = describeSetup(setup);
  const label = `Load ${setup.name}`;

  const renderLoadButton = (isDisabled) => (
    <Touchable
      disabled={isDisabled}
      aria-label={isLocked ? getLockedLabel(label) : label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.loadButton}
    >
      <ListRow
        icon={TOOL_DISPLAY[setup.mode].icon}
        title={setup.name}
        description={description}
        numberOfLines={2}
      >
        {isLocked && <AppIcon name="lock" tone="lock" />}
      </ListRow>
    </Touchable>
  );

  const renderRow = (isSwiping) => (
    <View style={styles.row}>
      {renderLoadButton(isSwiping)}
      <AppIconButton
        icon="pencil-outline"
        label={`Rename ${setup.name}`}
        disabled={isSwiping}
        onPress={onRename}
      />
      <AppIconButton
        icon="trash-can-outline"
        label={`Delete ${setup.name}`}
        disabled={isSwiping}
        onPress={onDelete}
      />
    </View>
  );

  return (
    <SurfaceCard style={styles.card}>
      {isLocked ? (
        <View style={styles.row}>{renderLoadButton(false)}</View>
      ) : (
        <SwipeToDelete onDelete={onDelete} renderRow={renderRow} />
      )}
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden", borderRadius: RADIUS.button },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  loadButton: { flex: 1 },
});

export default SetupRow;
