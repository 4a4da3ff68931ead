import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppText from "../common/AppText";
import HeroCard from "../common/HeroCard";
import ResultActions from "./ResultActions";

/**
 * The gradient card around a result. `revealedResult` is null before the first
 * result and during an animation, which disables the actions.
 */
const ResultHero = ({
  caption,
  captionButton,
  revealedResult,
  isShareCard,
  children,
}) => {
  const { isShort } = useScreenSize();
  return (
    <HeroCard
      style={[styles.card, isShort && !isShareCard && styles.shortCard]}
    >
      <View style={styles.captionRow}>
        <AppText
          variant="overline"
          tone="onHero"
          align="center"
          style={styles.caption}
        >
          {caption}
        </AppText>
        {captionButton}
      </View>
      <View style={styles.body}>{children}</View>
      {!isShareCard && <ResultActions result={revealedResult} />}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm },
  shortCard: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.sm },
  captionRow: {
    zIndex: 1,
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  caption: { flexShrink: 1, fontSize: 13, letterSpacing: 0.4 },
  body: { flexGrow: 1, justifyContent: "center" },
});

export default ResultHero;
