import LadderResultView from "../ladder/LadderResultView";

const RESULT_VIEWS = {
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
