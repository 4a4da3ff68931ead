import { useLadderPlayback } from "../../hooks/useLadderPlayback";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import InteractiveLadder from "./InteractiveLadder";

/** A past ladder: finished from the start, with paths that replay on tap. */
const LadderReplay = ({ result }) => {
  const [playback, dispatch] = useLadderPlayback(result, "instant");
  const [viewport, handleViewportLayout] = useLayoutSize();

  return (
    <InteractiveLadder
      result={result}
      playback={playback}
      dispatch={dispatch}
      viewport={viewport}
      onViewportLayout={handleViewportLayout}
    />
  );
};

export default LadderReplay;
