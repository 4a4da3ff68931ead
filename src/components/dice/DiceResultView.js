import { StyleSheet } from "react-native";
import { hasDiceOptions } from "../../domain/dice";
import {
  formatDiceBreakdown,
  formatDiceNotation,
  formatDiceTotal,
} from "../../domain/diceText";
import { NO_BREAK_SPACE } from "../../domain/text";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppText from "../common/AppText";
import PopIn from "../common/PopIn";
import HeroPrompt from "../results/HeroPrompt";
import IllustrationArea from "../results/IllustrationArea";
import ResultHero from "../results/ResultHero";
import ResultText from "../results/ResultText";
import DiceTray from "./DiceTray";

const SIZES = {
  regular: {
    totalFontSize: 64,
    totalHeight: 88,
    breakdownVariant: "body",
    lineHeight: 21,
    minTrayHeight: 90,
  },
  short: {
    totalFontSize: 44,
    totalHeight: 52,
    breakdownVariant: "caption",
    lineHeight: 18,
    minTrayHeight: 42,
  },
};
const SHARE_TRAY_HEIGHT = 200;
const MAX_TRAY_HEIGHT_PER_THREE_DICE = 200;

/**
 * A roll, or the dice of `input` at rest while `result` is null. The Dice tab also
 * passes `rollNumber`, `captionButton` and `onRoll`.
 */
const DiceResultView = ({
  result,
  input,
  rollNumber,
  width,
  isAnimating = false,
  isShareCard = false,
  captionButton,
  onRoll,
}) => {
  const { isShort } = useScreenSize();
  const sizes = isShort && !isShareCard ? SIZES.short : SIZES.regular;
  const dice = result?.payload ?? input;
  const revealedResult = isAnimating ? null : result;
  const notation = formatDiceNotation(dice);
  // Reserving the breakdown's lines keeps the dice from resizing at the reveal.
  const breakdownLineCount = dice.count > 8 ? 2 : 1;

  return (
    <ResultHero
      caption={
        result && rollNumber ? `${notation} · Roll ${rollNumber}` : notation
      }
      captionButton={captionButton}
      revealedResult={revealedResult}
      isShareCard={isShareCard}
    >
      <IllustrationArea
        label={onRoll ? "Roll the dice" : result.summary}
        cardWidth={width}
        minHeight={isShareCard ? SHARE_TRAY_HEIGHT : sizes.minTrayHeight}
        maxHeight={Math.ceil(dice.count / 3) * MAX_TRAY_HEIGHT_PER_THREE_DICE}
        onPress={onRoll}
        renderContent={(area) => (
          <DiceTray
            sides={dice.sides}
            count={dice.count}
            result={result}
            area={area}
            isAnimating={isAnimating}
          />
        )}
      />
      <PopIn
        runKey={rollNumber && revealedResult ? result.id : null}
        style={[
          styles.outcome,
          {
            minHeight:
              sizes.totalHeight + breakdownLineCount * sizes.lineHeight,
          },
        ]}
      >
        {!result && (
          <HeroPrompt
            title="Ready to roll"
            description="Tap the dice or press Roll"
          />
        )}
        {revealedResult && (
          <ResultText
            testID="dice-total"
            aria-label={`Total ${formatDiceTotal(dice.total)}`}
            fontSize={sizes.totalFontSize}
          >
            {formatDiceTotal(dice.total)}
          </ResultText>
        )}
        {revealedResult && (dice.count > 1 || hasDiceOptions(dice)) && (
          <AppText
            variant={sizes.breakdownVariant}
            tone="onHero"
            align="center"
          >
            {formatDiceBreakdown(dice).replace("= ", `=${NO_BREAK_SPACE}`)}
          </AppText>
        )}
      </PopIn>
    </ResultHero>
  );
};

const styles = StyleSheet.create({
  outcome: { justifyContent: "center" },
});

export default DiceResultView;
