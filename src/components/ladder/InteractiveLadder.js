import { useRef } from "react";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useScreenSize } from "../../hooks/useScreenSize";
import ScrollBody from "../common/ScrollBody";
import LadderResultView from "./LadderResultView";

/** A screen body that fits the ladder to its viewport and sends taps to the playback. */
const InteractiveLadder = ({ result, playback, dispatch }) => {
  const { contentWidth } = useScreenSize();
  const [viewport, handleLayout] = useLayoutSize();
  const bodyRef = useRef(null);

  const handleSelectPlayer = (playerIndex) => {
    dispatch({ type: "playerSelected", playerIndex });
    bodyRef.current.scrollToTop();
  };

  return (
    <ScrollBody ref={bodyRef} onLayout={handleLayout}>
      <LadderResultView
        result={result}
        playback={playback}
        width={contentWidth}
        viewportHeight={viewport?.height}
        onSelectPlayer={handleSelectPlayer}
      />
    </ScrollBody>
  );
};

export default InteractiveLadder;
