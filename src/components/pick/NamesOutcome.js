import ResultText from "../results/ResultText";
import OrderOutcome from "./OrderOutcome";

const MIN_FONT_SIZE = 24;
const MAX_FONT_SIZE = 60;
const CHARACTER_WIDTH_EM = 0.62;

/** One name as large as `width` allows, or several in the order drawn. */
const NamesOutcome = ({ items, totalCount, width }) => {
  if (totalCount > 1) {
    return <OrderOutcome items={items} totalCount={totalCount} width={width} />;
  }
  const [name] = items;
  const fittingFontSize = width / (name.length * CHARACTER_WIDTH_EM);
  return (
    <ResultText
      testID="pick-item"
      fontSize={Math.max(
        MIN_FONT_SIZE,
        Math.min(MAX_FONT_SIZE, fittingFontSize),
      )}
    >
      {name}
    </ResultText>
  );
};

export default NamesOutcome;
