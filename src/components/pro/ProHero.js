import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { describeTier } from "../../domain/tierText";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppIcon from "../common/AppIcon";
import AppText from "../common/AppText";
import ControlLabel from "../common/ControlLabel";
import HeroCard from "../common/HeroCard";

const TIER_ICONS = {
  free: "account-outline",
  trial: "clock-outline",
  pro: "check-circle-outline",
};

const ProHero = ({ tier, trialDaysLeft }) => {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();

  return (
    <HeroCard style={styles.card}>
      <AppIcon name="crown" size={isShort ? 36 : 60} tone="heroAccent" />
      <AppText
        variant={isShort ? "heading" : "title"}
        tone="onHero"
        align="center"
      >
        {tier === "pro"
          ? "You own Pro. Thank you!"
          : "Pay once. Keep it for good."}
      </AppText>
      <View style={[styles.status, { backgroundColor: colors.heroControl }]}>
        <AppIcon name={TIER_ICONS[tier]} size={16} tone="onHero" />
        <ControlLabel tone="onHero">
          {describeTier({ tier, trialDaysLeft })}
        </ControlLabel>
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,

    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

export default ProHero;
