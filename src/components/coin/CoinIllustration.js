import { StyleSheet, View } from "react-native";
import { COIN_FACES } from "../../domain/coin";
import CoinFace from "./CoinFace";
import FlippingCoin from "./FlippingCoin";

const MAX_COIN_SIZE = 260;

/** The coin of `result`, or both faces side by side before the first flip. */
const CoinIllustration = ({ result, area, isAnimating }) => {
  const size = Math.min(area.height * 0.92, area.width * 0.66, MAX_COIN_SIZE);

  if (!result) {
    return (
      <View style={styles.pair}>
        {COIN_FACES.map((face) => (
          <CoinFace
            key={face}
            face={face}
            size={Math.min(size, area.width * 0.44)}
          />
        ))}
      </View>
    );
  }
  return isAnimating ? (
    <FlippingCoin
      flipId={result.id}
      startFace={result.input.streakFace ?? "H"}
      endFace={result.payload.face}
      size={size}
    />
  ) : (
    <CoinFace face={result.payload.face} size={size} />
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: "row" },
});

export default CoinIllustration;
