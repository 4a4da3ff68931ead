import { useRef } from "react";
import { MAX_NAME_COUNT } from "../../config/limits";
import { UNSAVED_NAME_POOL_KEY } from "../../config/stateKeys";
import { usePoolPruning } from "../../hooks/usePoolPruning";
import { useToast } from "../../hooks/useToast";
import AppButton from "../common/AppButton";
import ButtonPair from "../common/ButtonPair";
import NameListEditor from "../common/NameListEditor";
import TopSheet from "../common/TopSheet";

/** Edits the current list in place: every keystroke is kept, valid or not. */
const NameListSheet = ({
  text,
  list,
  listSetup,
  poolKey,
  onChange,
  onClose,
}) => {
  const inputRef = useRef(null);
  const prunePool = usePoolPruning();
  const { showInfo } = useToast();

  const handleDone = () => {
    if (list.error === null) {
      // A name that is only removed for today stays drawn in its saved setup.
      prunePool(poolKey, [...list.names, ...(listSetup?.config.names ?? [])]);
    }
    onClose();
  };

  const handleNewList = () => {
    onChange({ namesText: "", setupId: null });
    prunePool(UNSAVED_NAME_POOL_KEY, []);
    showInfo("Started a new list", () =>
      onChange({ namesText: text, setupId: listSetup.id }),
    );
  };

  const doneButton = { label: "Done", onPress: handleDone };

  return (
    <TopSheet
      title={listSetup?.name ?? "Names"}
      inputRef={inputRef}
      footer={
        listSetup ? (
          <ButtonPair
            secondary={{ label: "New list", onPress: handleNewList }}
            primary={doneButton}
          />
        ) : (
          <AppButton {...doneButton} />
        )
      }
      onClose={handleDone}
    >
      <NameListEditor
        ref={inputRef}
        label="Names, one per line"
        placeholder={"First name\nSecond name"}
        text={text}
        list={list}
        maxCount={MAX_NAME_COUNT}
        onChangeText={(namesText) => onChange({ namesText })}
      />
    </TopSheet>
  );
};

export default NameListSheet;
