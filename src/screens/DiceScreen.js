import AppButton from "../components/common/AppButton";
import ScreenFooter from "../components/common/ScreenFooter";
import ScrollBody from "../components/common/ScrollBody";
import TabScreen from "../components/common/TabScreen";
import ClearOptionsButton from "../components/dice/ClearOptionsButton";
import DiceControls from "../components/dice/DiceControls";
import DiceResultView from "../components/dice/DiceResultView";
import { TUMBLE_MS } from "../components/dice/TumblingDie";
import SetupButtons from "../components/setups/SetupButtons";
import { STATE_KEYS } from "../config/stateKeys";
import { useEntitlement } from "../context/EntitlementContext";
import {
  clampDiceInput,
  DEFAULT_DICE_INPUT,
  hasDiceOptions,
  NO_DICE_OPTIONS,
} from "../domain/dice";
import { useLoadedSetup } from "../hooks/useLoadedSetup";
import { useRememberedInput } from "../hooks/useRememberedInput";
import { useScreenSize } from "../hooks/useScreenSize";
import { useToolResult } from "../hooks/useToolResult";

const DiceScreen = () => {
  const { contentWidth } = useScreenSize();
  const { limits } = useEntitlement();
  const [storedInput, setInput] = useRememberedInput(
    STATE_KEYS.diceInput,
    DEFAULT_DICE_INPUT,
  );
  const { result, resultCount, isAnimating, runTool, clearResult } =
    useToolResult("dice", { animationMs: TUMBLE_MS });
  const input = clampDiceInput(storedInput, limits);

  const handleRoll = () => runTool(input);

  const handleChange = (changes) => {
    setInput({ ...input, ...changes });
    clearResult();
  };

  useLoadedSetup({
    onLoad: ({ config }) => handleChange(config),
    onUndo: () => handleChange(input),
  });

  return (
    <TabScreen
      title="Dice"
      headerButtons={<SetupButtons isInHeader mode="dice" config={input} />}
    >
      <ScrollBody>
        <DiceResultView
          result={result}
          width={contentWidth}
          input={input}
          rollNumber={resultCount}
          isAnimating={isAnimating}
          captionButton={
            hasDiceOptions(input) && (
              <ClearOptionsButton
                onPress={() => handleChange(NO_DICE_OPTIONS)}
              />
            )
          }
          onRoll={handleRoll}
        />
        <DiceControls input={input} limits={limits} onChange={handleChange} />
      </ScrollBody>
      <ScreenFooter>
        <AppButton label="Roll" onPress={handleRoll} />
      </ScreenFooter>
    </TabScreen>
  );
};

export default DiceScreen;
