import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import AppButton from "../components/common/AppButton";
import InlineMessage from "../components/common/InlineMessage";
import ScreenFooter from "../components/common/ScreenFooter";
import ScreenToolbar from "../components/common/ScreenToolbar";
import ScrollBody from "../components/common/ScrollBody";
import SegmentedControl from "../components/common/SegmentedControl";
import TabScreen from "../components/common/TabScreen";
import NameListSheet from "../components/pick/NameListSheet";
import PickControls from "../components/pick/PickControls";
import PickHero from "../components/pick/PickHero";
import { TOOL_DISPLAY } from "../config/tools";
import { PICK_MODES } from "../domain/pickInput";
import { usePickTools } from "../hooks/usePickTools";

const MODE_OPTIONS = PICK_MODES.map((mode) => ({
  value: mode,
  label: TOOL_DISPLAY[mode].label,
}));

const DRAW_LABELS = {
  number: "Draw",
  names: "Draw",
  teams: "Make Teams",
  order: "Shuffle",
};

const PickScreen = () => {
  const pick = usePickTools();
  const { input, toolInput, error, run, updateInput } = pick;
  const [isEditingList, setIsEditingList] = useState(false);
  const bodyRef = useRef(null);

  const handleEditList = () => setIsEditingList(true);

  const handleDraw = () => {
    run.runTool(toolInput);
    Keyboard.dismiss();
    bodyRef.current.scrollToOffset(0);
  };

  return (
    <TabScreen title="Pick">
      <ScreenToolbar>
        <SegmentedControl
          label="Pick mode"
          options={MODE_OPTIONS}
          value={input.mode}
          onChange={(mode) => updateInput({ mode })}
        />
      </ScreenToolbar>
      <ScrollBody key={input.mode} ref={bodyRef}>
        <PickHero pick={pick} onEditList={handleEditList} />
        <PickControls pick={pick} onEditList={handleEditList} />
      </ScrollBody>
      <ScreenFooter>
        {error && <InlineMessage message={error.message} />}
        {run.inputError && (
          <InlineMessage
            severity="warning"
            message={run.inputError}
            action={{ label: "Reset", onPress: pick.resetPool }}
          />
        )}
        <AppButton
          label={DRAW_LABELS[input.mode]}
          disabled={toolInput === null}
          onPress={handleDraw}
        />
      </ScreenFooter>
      {isEditingList && (
        <NameListSheet
          text={input.namesText}
          list={pick.list}
          listSetup={pick.listSetup}
          poolKey={pick.poolKey}
          onChange={updateInput}
          onClose={() => setIsEditingList(false)}
        />
      )}
    </TabScreen>
  );
};

export default PickScreen;
