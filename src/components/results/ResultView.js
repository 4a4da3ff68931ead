import CoinResultView from "../coin/CoinResultView";
import DiceResultView from "../dice/DiceResultView";
import LadderResultView from "../ladder/LadderResultView";
import PickResultView from "../pick/PickResultView";

const RESULT_VIEWS = {
  dice: DiceResultView,
  coin: CoinResultView,
  number: PickResultView,
  names: PickResultView,
  teams: PickResultView,
  order: PickResultView,
  ladder: LadderResultView,
};

/** A finished result of any tool, `width` points wide, in the view that its tab uses. */
const ResultView = ({ result, width, isShareCard = false }) => {
  const ToolResultView = RESULT_VIEWS[result.tool];
  return (
    <ToolResultView result={result} width={width} isShareCard={isShareCard} />
  );
};

export default ResultView;
