import { StyleSheet } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import AppText from "../common/AppText";
import HeroCard from "../common/HeroCard";
import Overline from "../common/Overline";

export const LADDER_HEADLINE_HEIGHT = 66;

const LadderHeadline = ({
  overline,
  title,
  numberOfLines,
  style,
  children,
}) => (
  <HeroCard accessible style={[styles.card, style]}>
    {children}
    <Overline tone="onHeroVariant">{overline}</Overline>
    <AppText
      variant="heading"
      tone="onHero"
      align="left"
      numberOfLines={numberOfLines}
      ellipsizeMode="middle"
    >
      {title}
    </AppText>
  </HeroCard>
);

const styles = StyleSheet.create({
  card: {
    minHeight: LADDER_HEADLINE_HEIGHT,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});

export default LadderHeadline;
