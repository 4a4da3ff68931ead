import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import Overline from "../common/Overline";
import SurfaceCard from "../common/SurfaceCard";

const SettingsSection = ({ title, children }) => (
  <View style={styles.section}>
    <Overline role="heading" style={styles.title}>
      {title}
    </Overline>
    <SurfaceCard style={styles.card}>{children}</SurfaceCard>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  title: { paddingLeft: SPACING.xs },
  card: {
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    overflow: "hidden",
  },
});

export default SettingsSection;
