import { useRef, useState } from "react";
import TabScreen from "../components/common/TabScreen";
import LadderEditor from "../components/ladder/LadderEditor";
import LadderRun from "../components/ladder/LadderRun";
import SetupButtons from "../components/setups/SetupButtons";
import { STATE_KEYS } from "../config/stateKeys";
import { useEntitlement } from "../context/EntitlementContext";
import {
  DEFAULT_LADDER_INPUT,
  findLadderInputError,
  resolveLadderInput,
} from "../domain/ladderInput";
import { useLayoutSize } from "../hooks/useLayoutSize";
import { useLoadedSetup } from "../hooks/useLoadedSetup";
import { useRememberedInput } from "../hooks/useRememberedInput";
import { useToolRunner } from "../hooks/useToolRunner";

const LadderScreen = () => {
  const { maxLadderPlayers } = useEntitlement().limits;
  const runTool = useToolRunner("ladder");
  const [input, setInput] = useRememberedInput(
    STATE_KEYS.ladderInput,
    DEFAULT_LADDER_INPUT,
  );
  const [result, setResult] = useState(null);
  // The editor measures the viewport too, so the board has its size on its first frame.
  const [viewport, handleViewportLayout] = useLayoutSize();
  const isSavingRef = useRef(false);
  const error = findLadderInputError(input, maxLadderPlayers);

  const handleRun = async () => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const outcome = await runTool(resolveLadderInput(input));
    isSavingRef.current = false;
    if (outcome.result) {
      setResult(outcome.result);
    }
  };

  const handleEdit = () => setResult(null);

  useLoadedSetup({
    onLoad: ({ config }) => setInput(config),
    onUndo: () => setInput(input),
  });

  return (
    <TabScreen
      title="Ladder"
      headerButtons={
        !result && (
          <SetupButtons
            isInHeader
            mode="ladder"
            config={error ? null : input}
          />
        )
      }
    >
      {result ? (
        <LadderRun
          result={result}
          playMode={input.playMode}
          viewport={viewport}
          onViewportLayout={handleViewportLayout}
          onEdit={handleEdit}
          // The tier can change during a run; the editor then says what to remove.
          onRunAgain={error ? handleEdit : handleRun}
        />
      ) : (
        <LadderEditor
          input={input}
          error={error}
          maxPlayerCount={maxLadderPlayers}
          onChange={setInput}
          onRun={handleRun}
          onViewportLayout={handleViewportLayout}
        />
      )}
    </TabScreen>
  );
};

export default LadderScreen;
