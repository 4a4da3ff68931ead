import { useRef, useState } from "react";
import { PRO_LIMITS } from "../../config/limits";
import { LADDER_COLUMNS } from "../../domain/ladderInput";
import { inspectNameList } from "../../domain/nameList";
import AppButton from "../common/AppButton";
import NameListEditor from "../common/NameListEditor";
import TopSheet from "../common/TopSheet";

/** Edits a whole column as text, so that a pasted list fills it. */
const EntryListSheet = ({
  column,
  entries,
  maxCount,
  onChange,
  onOpenPro,
  onClose,
}) => {
  const initialText = entries.filter(Boolean).join("\n");
  const [text, setText] = useState(initialText);
  const inputRef = useRef(null);
  const { title, noun } = LADDER_COLUMNS[column];
  const list = inspectNameList(text, { maxCount, noun });
  const isEdited = text !== initialText;
  const fitsWithPro =
    list.names.length > maxCount &&
    list.names.length <= PRO_LIMITS.maxLadderPlayers;

  const handleDone = () => {
    if (isEdited) {
      onChange(list.names);
    }
    onClose();
  };

  return (
    <TopSheet
      title={title}
      inputRef={inputRef}
      hasUnsavedText={isEdited}
      footer={
        <AppButton
          label="Done"
          disabled={list.error !== null}
          onPress={handleDone}
        />
      }
      onClose={onClose}
    >
      <NameListEditor
        ref={inputRef}
        label={`${title}, one per line`}
        placeholder={`First ${noun}\nSecond ${noun}`}
        text={text}
        list={list}
        maxCount={maxCount}
        flagsDuplicates={column === "players"}
        errorAction={
          fitsWithPro ? { label: "See Pro", onPress: onOpenPro } : undefined
        }
        onChangeText={setText}
      />
    </TopSheet>
  );
};

export default EntryListSheet;
