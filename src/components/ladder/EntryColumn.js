import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { MIN_LADDER_PLAYERS, PRO_LIMITS } from "../../config/limits";
import { getPlaceholder, LADDER_COLUMNS } from "../../domain/ladderInput";
import { isNameTooLong } from "../../domain/nameList";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppChip from "../common/AppChip";
import AppIconButton from "../common/AppIconButton";
import AppText from "../common/AppText";
import TextField from "../common/TextField";
import PlayerBadge from "./PlayerBadge";

/** The remove button is narrower than a touch target, to leave room for the name. */
const REMOVE_HIT_SLOP = { left: 6, right: 8 };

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
  const { isNarrow } = useScreenSize();
  const fieldsRef = useRef([]);
  const { title, noun } = LADDER_COLUMNS[column];
  const isFull = entries.length >= maxCount;
  const isAddLocked = isFull && maxCount < PRO_LIMITS.maxLadderPlayers;

  useImperativeHandle(ref, () => ({
    focusFirstField: () => fieldsRef.current[0].focus(),
  }));

  const renderField = (text, index) => {
    const placeholder = getPlaceholder(column, index);
    const isLast = index === entries.length - 1;
    return (
      <TextField
        key={index}
        ref={(field) => {
          fieldsRef.current[index] = field;
        }}
        label={placeholder}
        placeholder={placeholder}
        value={text}
        hasError={isNameTooLong(names[index])}
        autoCapitalize={column === "players" ? "words" : "sentences"}
        returnKeyType={isLast && column === "prizes" ? "done" : "next"}
        submitBehavior="submit"
        style={column === "players" && styles.playerField}
        inputStyle={[styles.input, column === "players" && styles.playerInput]}
        left={
          column === "players" && (
            <PlayerBadge
              name={names[index]}
              playerIndex={index}
              size={isNarrow ? 24 : 28}
            />
          )
        }
        right={
          <AppIconButton
            icon="close"
            size={18}
            label={`Remove ${noun} ${index + 1}`}
            disabled={entries.length <= MIN_LADDER_PLAYERS}
            hitSlop={REMOVE_HIT_SLOP}
            style={styles.removeButton}
            onPress={() =>
              onChange(entries.filter((_, entryIndex) => entryIndex !== index))
            }
          />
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
    <View style={[styles.column, style]}>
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
      <View style={styles.buttons}>
        <AppChip
          variant="tonal"
          label="Add"
          accessibleLabel={`Add ${noun}`}
          icon="plus"
          isLocked={isAddLocked}
          disabled={isFull && !isAddLocked}
          style={styles.addButton}
          onPress={isAddLocked ? onLockedAdd : () => onChange([...entries, ""])}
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
  playerField: { paddingLeft: 6 },
  input: { paddingLeft: SPACING.md, paddingRight: 0 },
  playerInput: { paddingLeft: 6 },
  removeButton: { width: 30 },
  buttons: { flexDirection: "row", gap: 6 },
  addButton: { flex: 1 },
});

export default EntryColumn;
