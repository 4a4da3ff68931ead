import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { CONTROL_MAX_FONT_SCALE, RADIUS, SPACING } from "../../config/layout";
import { TEXT_VARIANTS } from "../../config/theme";
import { formatInteger } from "../../domain/text";
import AppText from "../common/AppText";
import ResultText from "../results/ResultText";

const MAX_FONT_SIZE = 72;
const CHARACTER_WIDTH_EM = 0.58;
const TILE_PADDING = 12;

const getTileVariant = (characterCount) => {
  if (characterCount <= 18) {
    return "result";
  }
  return characterCount <= 60 ? "title" : "bodyStrong";
};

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

  const longestLength = Math.max(2, ...texts.map((text) => text.length));
  const variant = getTileVariant(totalCount * longestLength);
  // Separators are narrower than digits, so long numbers average less per character.
  const textWidth =
    TEXT_VARIANTS[variant].fontSize * (0.5 * longestLength + 0.3);
  const tileStyle = {
    minWidth: textWidth + 2 * TILE_PADDING,
    backgroundColor: colors.surface,
  };

  return (
    <View style={styles.tiles}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          testID="pick-item"
          variant={variant}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          align="center"
          style={[styles.tile, tileStyle]}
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
    paddingHorizontal: TILE_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    overflow: "hidden",
  },
});

export default NumberOutcome;
