import { useRef } from "react";
import { isPlaybackFinished } from "../../domain/ladderPlayback";
import { useScreenSize } from "../../hooks/useScreenSize";
import ScreenFooter from "../common/ScreenFooter";
import ScrollBody from "../common/ScrollBody";
import ResultActions from "../results/ResultActions";
import LadderResultView from "./LadderResultView";

/**
 * A screen body that fits the ladder to its viewport and sends taps to the
 * playback. The result's actions are pinned, except on a short screen.
 */
const InteractiveLadder = ({
  result,
  playback,
  dispatch,
  viewport,
  onViewportLayout,
}) => {
  const { contentWidth, isShort } = useScreenSize();
  const bodyRef = useRef(null);
  const actions = isPlaybackFinished(playback) && (
    <ResultActions result={result} variant="outlined" />
  );

  const handleSelectPlayer = (playerIndex) => {
    dispatch({ type: "playerSelected", playerIndex });
    bodyRef.current.scrollToOffset(0);
  };

  return (
    <>
      <ScrollBody ref={bodyRef} onLayout={onViewportLayout}>
        <LadderResultView
          result={result}
          playback={playback}
          width={contentWidth}
          viewportHeight={viewport?.height ?? 0}
          onSelectPlayer={handleSelectPlayer}
        />
        {isShort && actions}
      </ScrollBody>
      {!isShort && actions && <ScreenFooter>{actions}</ScreenFooter>}
    </>
  );
};

export default InteractiveLadder;
