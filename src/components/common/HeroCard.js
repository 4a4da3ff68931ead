import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";

const HeroCard = ({ style, ...viewProps }) => {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.hero, overflow: "hidden" },
});

export default HeroCard;
