import { StyleSheet } from "react-native";
import { getPlaceholder, LADDER_COLUMNS } from "../../domain/ladderInput";
import { isNameTooLong } from "../../domain/nameList";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppIconButton from "../common/AppIconButton";
import TextField from "../common/TextField";
import PlayerBadge from "./PlayerBadge";

/** The remove button is narrower than a touch target, to leave room for the name. */
const REMOVE_HIT_SLOP = { left: 14 };

/** One player or prize. `name` is the typed value resolved, or its placeholder. */
const EntryField = ({
  column,
  index,
  name,
  canRemove,
  onRemove,
  ...fieldProps
}) => {
  const { isNarrow } = useScreenSize();
  const isPlayer = column === "players";
  const placeholder = getPlaceholder(column, index);

  return (
    <TextField
      label={placeholder}
      placeholder={placeholder}
      hasError={isNameTooLong(name)}
      autoCapitalize={isPlayer ? "words" : "sentences"}
      submitBehavior="submit"
      style={isPlayer && styles.inset}
      inputStyle={[styles.input, isPlayer && styles.inset]}
      left={
        isPlayer && (
          <PlayerBadge
            name={name}
            playerIndex={index}
            size={isNarrow ? 24 : 28}
          />
        )
      }
      right={
        <AppIconButton
          icon="close"
          size={18}
          label={`Remove ${LADDER_COLUMNS[column].noun} ${index + 1}`}
          disabled={!canRemove}
          hitSlop={REMOVE_HIT_SLOP}
          style={styles.removeButton}
          onPress={onRemove}
        />
      }
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  inset: { paddingLeft: 6 },
  input: { paddingRight: 0 },
  removeButton: { width: 30 },
});

export default EntryField;
