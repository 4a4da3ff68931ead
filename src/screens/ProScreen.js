import { StyleSheet } from "react-native";
import AppText from "../components/common/AppText";
import ListRow from "../components/common/ListRow";
import ScrollBody from "../components/common/ScrollBody";
import StackScreen from "../components/common/StackScreen";
import SurfaceCard from "../components/common/SurfaceCard";
import { PRO_BENEFITS } from "../components/pro/proBenefits";
import ProHero from "../components/pro/ProHero";
import PurchaseButtons from "../components/pro/PurchaseButtons";
import { SPACING } from "../config/layout";
import { useEntitlement } from "../context/EntitlementContext";

const ProScreen = () => {
  const { tier, trialDaysLeft } = useEntitlement();

  return (
    <StackScreen title="Fairfall Pro">
      <ScrollBody>
        <ProHero tier={tier} trialDaysLeft={trialDaysLeft} />
        <SurfaceCard style={styles.benefits}>
          {PRO_BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} accessible {...benefit} />
          ))}
        </SurfaceCard>
        <AppText
          variant="caption"
          tone="secondaryText"
          align="center"
          style={styles.note}
        >
          No subscription. Every tool, read-aloud and the Fairness Lab stay
          free.
        </AppText>
      </ScrollBody>
      {tier !== "pro" && <PurchaseButtons />}
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  benefits: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xs },
  note: { paddingHorizontal: SPACING.xl },
});

export default ProScreen;
