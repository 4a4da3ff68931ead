import { useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { SPACING } from "../../config/layout";
import { resolveLadderInput, setEntries } from "../../domain/ladderInput";
import { describeDuplicates } from "../../domain/nameList";
import { useScreenSize } from "../../hooks/useScreenSize";
import InlineMessage from "../common/InlineMessage";
import SurfaceCard from "../common/SurfaceCard";
import EntryColumn from "./EntryColumn";
import EntryListSheet from "./EntryListSheet";

/** Players beside Prizes, or above them when the text is large. */
const EntryColumns = ({ input, maxCount, onChange, onOpenPro }) => {
  const { isNarrow, hasLargeText } = useScreenSize();
  const [listColumn, setListColumn] = useState(null);
  const prizesRef = useRef(null);
  const resolvedInput = resolveLadderInput(input);
  const duplicateMessage = describeDuplicates(resolvedInput.players);

  const getEditingProps = (column) => ({
    column,
    entries: input[column],
    maxCount,
    onChange: (entries) => onChange(setEntries(input, column, entries)),
  });

  const getColumnProps = (column) => ({
    ...getEditingProps(column),
    names: resolvedInput[column],
    style: !hasLargeText && styles.halfWidth,
    onEditAsList: () => setListColumn(column),
    onLockedAdd: onOpenPro,
  });

  return (
    <>
      <SurfaceCard
        style={[
          !hasLargeText && styles.sideBySide,
          isNarrow && styles.narrowCard,
        ]}
      >
        <EntryColumn
          {...getColumnProps("players")}
          onSubmitLast={() => prizesRef.current.focusFirstField()}
        />
        <EntryColumn
          {...getColumnProps("prizes")}
          ref={prizesRef}
          onSubmitLast={Keyboard.dismiss}
        />
      </SurfaceCard>
      {duplicateMessage && (
        <InlineMessage
          severity="warning"
          message={`${duplicateMessage} Each gets its own path.`}
        />
      )}
      {listColumn && (
        <EntryListSheet
          {...getEditingProps(listColumn)}
          onOpenPro={onOpenPro}
          onClose={() => setListColumn(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  halfWidth: { flex: 1 },
  narrowCard: { padding: SPACING.sm },
});

export default EntryColumns;
