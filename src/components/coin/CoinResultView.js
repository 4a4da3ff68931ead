import { StyleSheet } from "react-native";
import { COIN_FACE_NAMES } from "../../domain/coin";
import { formatInteger } from "../../domain/text";
import { useScreenSize } from "../../hooks/useScreenSize";
import PopIn from "../common/PopIn";
import HeroPrompt from "../results/HeroPrompt";
import IllustrationArea from "../results/IllustrationArea";
import ResultHero from "../results/ResultHero";
import ResultText from "../results/ResultText";
import CoinIllustration from "./CoinIllustration";

/** A flip, or a prompt while `result` is null. The Coin tab also passes `onFlip`. */
const CoinResultView = ({
  result,
  width,
  isAnimating = false,
  isShareCard = false,
  onFlip,
}) => {
  const { isShort } = useScreenSize();
  const fontSize = isShort && !isShareCard ? 40 : 52;
  const revealedResult = isAnimating ? null : result;

  return (
    <ResultHero
      caption={
        result
          ? `Flip ${formatInteger(result.payload.tallyH + result.payload.tallyT)}`
          : "A 50–50 chance"
      }
      revealedResult={revealedResult}
      isShareCard={isShareCard}
    >
      <IllustrationArea
        label={onFlip ? "Flip the coin" : result.summary}
        cardWidth={width}
        minHeight={isShareCard ? 220 : 80}
        maxHeight={290}
        onPress={onFlip}
        renderContent={(area) => (
          <CoinIllustration
            result={result}
            area={area}
            isAnimating={isAnimating}
          />
        )}
      />
      <PopIn
        runKey={onFlip && revealedResult ? result.id : null}
        style={[styles.outcome, { minHeight: fontSize * 1.3 }]}
      >
        {!result && (
          <HeroPrompt
            title="Heads or tails?"
            description="Tap a coin or press Flip"
          />
        )}
        {revealedResult && (
          <ResultText fontSize={fontSize}>
            {COIN_FACE_NAMES[result.payload.face]}
          </ResultText>
        )}
      </PopIn>
    </ResultHero>
  );
};

const styles = StyleSheet.create({
  outcome: { justifyContent: "center" },
});

export default CoinResultView;
