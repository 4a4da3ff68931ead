import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import AppButton from "./AppButton";
import AppText from "./AppText";
import IconTile from "./IconTile";
import ScrollBody from "./ScrollBody";

/** Fills the screen for an empty or failed state. `action` holds AppButton props. */
const EmptyState = ({ icon, title, description, action }) => (
  <ScrollBody>
    <View style={styles.container}>
      <IconTile icon={icon} size={80} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText tone="secondaryText" align="center">
        {description}
      </AppText>
      {action && <AppButton style={styles.action} {...action} />}
    </View>
  </ScrollBody>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    maxWidth: 340,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
  action: { minWidth: 180, marginTop: SPACING.md },
});

export default EmptyState;
