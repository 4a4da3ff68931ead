import { useEffect, useState } from "react";
import { isPlaybackFinished } from "../../domain/ladderPlayback";
import { useLadderFeedback } from "../../hooks/useLadderFeedback";
import { useLadderPlayback } from "../../hooks/useLadderPlayback";
import AppButton from "../common/AppButton";
import ButtonPair from "../common/ButtonPair";
import ScreenFooter from "../common/ScreenFooter";
import InteractiveLadder from "./InteractiveLadder";

const DOUBLE_TAP_MS = 400;

/** Ignores the second tap of a double tap on the button that it has just replaced. */
const DebouncedFooter = ({ children }) => {
  const [ignoresTouches, setIgnoresTouches] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIgnoresTouches(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <ScreenFooter ignoresTouches={ignoresTouches}>{children}</ScreenFooter>
  );
};

/** Plays a ladder that has just been saved. */
const LadderRun = ({
  result,
  playMode,
  viewport,
  onViewportLayout,
  onEdit,
  onRunAgain,
}) => {
  const [playback, dispatch] = useLadderPlayback(result, playMode);
  const isFinished = isPlaybackFinished(playback);
  useLadderFeedback(result, playback);

  return (
    <>
      <InteractiveLadder
        result={result}
        playback={playback}
        dispatch={dispatch}
        viewport={viewport}
        onViewportLayout={onViewportLayout}
      />
      <DebouncedFooter key={`${result.id}/${isFinished}`}>
        {isFinished ? (
          <ButtonPair
            secondary={{
              label: "Edit",
              icon: "pencil-outline",
              onPress: onEdit,
            }}
            primary={{ label: "Run again", icon: "play", onPress: onRunAgain }}
          />
        ) : (
          <AppButton
            variant="tonal"
            label="Show all results"
            icon="skip-next"
            onPress={() => dispatch({ type: "allRequested" })}
          />
        )}
      </DebouncedFooter>
    </>
  );
};

export default LadderRun;
