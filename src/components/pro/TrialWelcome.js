import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { TRIAL_DAY_COUNT } from "../../config/limits";
import { STATE_KEYS } from "../../config/stateKeys";
import { useEntitlement } from "../../context/EntitlementContext";
import { useRememberedInput } from "../../hooks/useRememberedInput";
import AppButton from "../common/AppButton";
import AppIcon from "../common/AppIcon";
import AppModal from "../common/AppModal";
import AppText from "../common/AppText";
import HeroCard from "../common/HeroCard";
import { PRO_BENEFITS } from "./proBenefits";

/** The one-time card of the first run. It closes even if that cannot be saved. */
const TrialWelcome = () => {
  const { colors } = useTheme();
  const { tier } = useEntitlement();
  const [onboarding, setOnboarding] = useRememberedInput(
    STATE_KEYS.onboarding,
    { hasSeenWelcome: false },
  );

  const handleContinue = () => setOnboarding({ hasSeenWelcome: true });

  if (tier !== "trial" || onboarding.hasSeenWelcome) {
    return null;
  }
  return (
    <AppModal isCentered onRequestClose={handleContinue}>
      <HeroCard style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppIcon name="crown" size={52} tone="heroAccent" />
          <AppText role="heading" variant="title" tone="onHero" align="center">
            {`${TRIAL_DAY_COUNT} days of premium unlocked`}
          </AppText>
          <View
            style={[styles.benefits, { backgroundColor: colors.heroControl }]}
          >
            {PRO_BENEFITS.map(({ icon, title }) => (
              <View key={title} style={styles.benefit}>
                <AppIcon name={icon} tone="heroAccent" />
                <AppText
                  variant="bodyStrong"
                  tone="onHero"
                  style={styles.benefitTitle}
                >
                  {title}
                </AppText>
              </View>
            ))}
          </View>
          <AppText tone="onHero" align="center">
            Nothing is charged. Afterwards these extras lock, and every tool,
            read-aloud, sharing and your history stay free.
          </AppText>
        </ScrollView>
        <AppButton variant="hero" label="Continue" onPress={handleContinue} />
      </HeroCard>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: SPACING.lg, padding: 20 },
  content: { alignItems: "center", gap: SPACING.md },
  benefits: {
    alignSelf: "stretch",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  benefitTitle: { flex: 1 },
});

export default TrialWelcome;
