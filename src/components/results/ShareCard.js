import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { SPACING } from "../../config/layout";
import { LIGHT_THEME } from "../../config/theme";
import { formatDateTime } from "../../domain/time";
import AppText from "../common/AppText";
import BrandMark from "../common/BrandMark";
import ResultView from "./ResultView";

const MIN_WIDTH = 420;
/** The card area, in square points, that one character of a summary takes on average. */
const AREA_PER_CHARACTER = 330;
const ASPECT_RATIO = 3 / 4;

/** A long result gets a wider card with more columns instead of a very tall one. */
const getCardWidth = ({ summary }) =>
  Math.max(
    MIN_WIDTH,
    Math.round(Math.sqrt(summary.length * AREA_PER_CHARACTER * ASPECT_RATIO)),
  );

/**
 * The shared image, always in the light theme. `onReady` fires once the mark has
 * loaded, which happens after the card's layout.
 */
const ShareCard = ({ ref, result, onReady }) => {
  const width = getCardWidth(result);
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        style={[styles.card, { width }]}
      >
        <View style={styles.header}>
          <BrandMark size={44} onLoadEnd={onReady} />
          <View style={styles.headerText}>
            <AppText variant="heading">Fairfall</AppText>
            <AppText variant="caption" tone="secondaryText">
              {formatDateTime(result.createdAt)}
            </AppText>
          </View>
        </View>
        <ResultView
          result={result}
          isShareCard
          width={width - 2 * SPACING.lg}
        />
        <AppText variant="caption" tone="secondaryText" align="center">
          Drawn with cryptographic randomness
        </AppText>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_WIDTH,
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: LIGHT_THEME.colors.background,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  headerText: { flex: 1 },
});

export default ShareCard;
