import { isUnnamedPlayer } from "../../domain/ladderInput";
import { getInitial } from "../../domain/text";
import ColorBadge from "../common/ColorBadge";

/** An unnamed player shows a number, since every placeholder has the same initial. */
const PlayerBadge = ({ name, playerIndex, size }) => (
  <ColorBadge
    text={
      isUnnamedPlayer(name, playerIndex) ? playerIndex + 1 : getInitial(name)
    }
    colorIndex={playerIndex}
    size={size}
  />
);

export default PlayerBadge;
