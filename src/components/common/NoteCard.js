import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import AppText from "./AppText";

const NoteCard = ({ title, text }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="caption" tone="secondaryText">
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
});

export default NoteCard;
