import { useLadderPlayback } from "../../hooks/useLadderPlayback";
import InteractiveLadder from "./InteractiveLadder";

/** A past ladder: finished from the start, with paths that replay on tap. */
const LadderReplay = ({ result }) => {
  const [playback, dispatch] = useLadderPlayback(
    result.payload.players.length,
    "instant",
  );
  return (
    <InteractiveLadder
      result={result}
      playback={playback}
      dispatch={dispatch}
    />
  );
};

export default LadderReplay;
