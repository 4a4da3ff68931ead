import { TOOL_DISPLAY } from "../../config/tools";
import { POOL_EMPTY_MESSAGE } from "../../domain/names";
import { useScreenSize } from "../../hooks/useScreenSize";
import PickPrompt from "./PickPrompt";
import PickResultView from "./PickResultView";

const PROMPTS = {
  number: {
    title: "Pick a number",
    description: "Every number in your range is equally likely.",
  },
  names: {
    title: "Who will it be?",
    description: "Every name has the same chance.",
  },
  teams: {
    title: "Split into fair teams",
    description: "Names are shuffled and dealt out evenly.",
  },
  order: {
    title: "Who goes first?",
    description: "Every order is equally likely.",
  },
};

/** The current mode's result, or what to do next. `pick` is the result of `usePickTools`. */
const PickHero = ({ pick, onEditList }) => {
  const { input, list, pool, run, resetPool } = pick;
  const { contentWidth } = useScreenSize();
  const { mode } = input;
  const isPoolEmpty =
    mode === "names" && pool.drawn.length > 0 && pool.remaining.length === 0;

  if (run.result) {
    return (
      <PickResultView
        result={run.result}
        width={contentWidth}
        drawNumber={run.resultCount}
        isAnimating={run.isAnimating}
      />
    );
  }
  if (isPoolEmpty) {
    return (
      <PickPrompt
        icon="check-all"
        title={POOL_EMPTY_MESSAGE}
        description="Everyone has had a turn."
        action={{ label: "Reset", icon: "restore", onPress: resetPool }}
      />
    );
  }
  const needsNames =
    mode !== "number" && list.names.length === 0 && !list.error;
  return (
    <PickPrompt
      icon={TOOL_DISPLAY[mode].icon}
      {...PROMPTS[mode]}
      action={
        needsNames
          ? { label: "Add names", icon: "plus", onPress: onEditList }
          : undefined
      }
    />
  );
};

export default PickHero;
