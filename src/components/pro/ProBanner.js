import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import AppIcon from "../common/AppIcon";
import BrandMark from "../common/BrandMark";
import ControlLabel from "../common/ControlLabel";
import Touchable from "../common/Touchable";

/** The bundled banner of the Free tier. */
const ProBanner = () => {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label="Advertisement: Fairfall Pro"
      onPress={() => navigation.navigate("Pro")}
      style={[
        styles.banner,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <BrandMark size={30} />
      <View style={styles.text}>
        <ControlLabel>Fairfall Pro</ControlLabel>
        <ControlLabel variant="caption" tone="secondaryText">
          Pay once. Bigger draws, no ads.
        </ControlLabel>
      </View>
      <AppIcon name="chevron-right" tone="secondaryText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    width: "100%",
    maxWidth: 320,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1 },
});

export default ProBanner;
