import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { formatInteger } from "../../domain/text";
import AppText from "../common/AppText";
import ResultText from "../results/ResultText";

const MAX_FONT_SIZE = 72;
const CHARACTER_WIDTH_EM = 0.58;
const MAX_LARGE_TILE_COUNT = 12;

/** One number as large as `width` allows, or several as tiles. */
const NumberOutcome = ({ items, totalCount, width }) => {
  const { colors } = useTheme();
  const texts = items.map(formatInteger);

  if (totalCount === 1) {
    return (
      <ResultText
        testID="pick-item"
        allowFontScaling={false}
        fontSize={Math.min(
          MAX_FONT_SIZE,
          width / (texts[0].length * CHARACTER_WIDTH_EM),
        )}
      >
        {texts[0]}
      </ResultText>
    );
  }
  return (
    <View style={styles.tiles}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          testID="pick-item"
          variant={totalCount <= MAX_LARGE_TILE_COUNT ? "title" : "bodyStrong"}
          align="center"
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
  },
  tile: {
    minWidth: 54,
    padding: SPACING.sm + 2,
    borderRadius: RADIUS.input,
    overflow: "hidden",
  },
});

export default NumberOutcome;
