import { View } from "react-native";
import AppText from "../common/AppText";

/** What the hero says while it has no result to show. */
const HeroPrompt = ({ title, description }) => (
  <View accessible>
    <AppText variant="heading" tone="onHero" align="center">
      {title}
    </AppText>
    <AppText tone="onHeroVariant" align="center">
      {description}
    </AppText>
  </View>
);

export default HeroPrompt;
