import { useContext, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { MIN_LADDER_PLAYERS, PRO_LIMITS } from "../../config/limits";
import { LADDER_COLUMNS } from "../../domain/ladderInput";
import AppChip from "../common/AppChip";
import AppIconButton from "../common/AppIconButton";
import AppText from "../common/AppText";
import { ScrollBodyContext } from "../common/ScrollBody";
import EntryField from "./EntryField";

/**
 * The Players or the Prizes column. `entries` is the typed text and `names` the
 * same entries resolved. `ref` exposes `focusFirstField()`; Return in the last
 * field calls `onSubmitLast`.
 */
const EntryColumn = ({
  ref,
  column,
  entries,
  names,
  maxCount,
  style,
  onChange,
  onEditAsList,
  onLockedAdd,
  onSubmitLast,
}) => {
  const { revealView } = useContext(ScrollBodyContext);
  const buttonsRef = useRef(null);
  const isAddingRef = useRef(false);
  const fieldsRef = useRef([]);
  const { title, noun } = LADDER_COLUMNS[column];
  const isFull = entries.length >= maxCount;
  const isAddLocked = isFull && maxCount < PRO_LIMITS.maxLadderPlayers;

  useImperativeHandle(ref, () => ({
    focusFirstField: () => fieldsRef.current[0].focus(),
  }));

  const handleAdd = () => {
    isAddingRef.current = true;
    onChange([...entries, ""]);
  };

  // A new field pushes Add down; it stays in view for the next tap.
  const handleLayout = () => {
    if (isAddingRef.current) {
      isAddingRef.current = false;
      revealView(buttonsRef.current);
    }
  };

  const renderField = (text, index) => {
    const isLast = index === entries.length - 1;
    return (
      <EntryField
        key={index}
        ref={(field) => {
          fieldsRef.current[index] = field;
        }}
        column={column}
        index={index}
        name={names[index]}
        value={text}
        canRemove={entries.length > MIN_LADDER_PLAYERS}
        returnKeyType={isLast && column === "prizes" ? "done" : "next"}
        onRemove={() =>
          onChange(entries.filter((_, entryIndex) => entryIndex !== index))
        }
        onChangeText={(newText) =>
          onChange(
            entries.map((entry, entryIndex) =>
              entryIndex === index ? newText : entry,
            ),
          )
        }
        onSubmitEditing={
          isLast ? onSubmitLast : () => fieldsRef.current[index + 1].focus()
        }
      />
    );
  };

  return (
    <View style={[styles.column, style]} onLayout={handleLayout}>
      <View style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <AppText
          variant="caption"
          tone={entries.length > maxCount ? "error" : "secondaryText"}
        >
          {`${entries.length} of ${maxCount}`}
        </AppText>
      </View>
      {entries.map(renderField)}
      <View ref={buttonsRef} collapsable={false} style={styles.buttons}>
        <AppChip
          variant="tonal"
          label="Add"
          accessibleLabel={`Add ${noun}`}
          icon="plus"
          isLocked={isAddLocked}
          disabled={isFull && !isAddLocked}
          style={styles.addButton}
          onPress={isAddLocked ? onLockedAdd : handleAdd}
        />
        <AppIconButton
          isTonal
          icon="playlist-edit"
          label={`Edit ${noun}s as a list`}
          onPress={onEditAsList}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: 6 },
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
  },
  buttons: { flexDirection: "row", gap: 6 },
  addButton: { flex: 1 },
});

export default EntryColumn;
