import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import AppButton from "./AppButton";

/** A tonal button beside a wider main one. Both props hold AppButton props. */
const ButtonPair = ({ secondary, primary }) => (
  <View style={styles.row}>
    <AppButton variant="tonal" style={styles.secondary} {...secondary} />
    <AppButton style={styles.primary} {...primary} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  secondary: { minWidth: "33%" },
  primary: { flex: 1 },
});

export default ButtonPair;
