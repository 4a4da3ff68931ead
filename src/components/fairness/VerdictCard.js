import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppIcon from "../common/AppIcon";
import AppText from "../common/AppText";
import HeroCard from "../common/HeroCard";

const SEVERITY_STYLES = {
  success: { icon: "shield-check", tone: "onHero" },
  warning: { icon: "shield-search", tone: "warning", fill: "warningContainer" },
  error: { icon: "shield-alert", tone: "error", fill: "errorContainer" },
};

/** The outcome of a check, announced when it appears. */
const VerdictCard = ({ severity, title, description }) => {
  const { colors } = useTheme();
  const { icon, tone, fill } = SEVERITY_STYLES[severity];
  const Container = fill ? View : HeroCard;
  useAnnouncement(`${title}. ${description}`);

  return (
    <Container
      accessible
      style={[styles.card, fill && { backgroundColor: colors[fill] }]}
    >
      <AppIcon name={icon} size={44} tone={tone} />
      <View style={styles.text}>
        <AppText variant="heading" tone={tone}>
          {title}
        </AppText>
        <AppText tone={tone}>{description}</AppText>
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.hero,
  },
  text: { flex: 1, gap: 2 },
});

export default VerdictCard;
