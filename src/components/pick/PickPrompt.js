import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../config/layout";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppButton from "../common/AppButton";
import AppIcon from "../common/AppIcon";
import HeroCard from "../common/HeroCard";
import HeroPrompt from "../results/HeroPrompt";

/** The hero of a mode with no result to show. `action` holds AppButton props. */
const PickPrompt = ({ icon, title, description, action }) => {
  const { colors } = useTheme();
  const { isShort } = useScreenSize();
  return (
    <HeroCard style={styles.card}>
      {!isShort && (
        <View
          style={[styles.iconCircle, { backgroundColor: colors.heroControl }]}
        >
          <AppIcon name={icon} size={36} tone="onHero" />
        </View>
      )}
      <HeroPrompt title={title} description={description} />
      {action && <AppButton variant="hero" style={styles.action} {...action} />}
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  iconCircle: { padding: SPACING.lg, borderRadius: 40 },
  action: { minHeight: 48, paddingHorizontal: SPACING.xl },
});

export default PickPrompt;
