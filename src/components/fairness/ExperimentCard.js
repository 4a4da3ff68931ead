import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../config/layout";
import AppButton from "../common/AppButton";
import AppText from "../common/AppText";
import SurfaceCard from "../common/SurfaceCard";

/** An experiment's introduction, its settings as `children`, its Run button and its progress. */
const ExperimentCard = ({
  title,
  description,
  runLabel,
  experiment,
  onRun,
  children,
}) => {
  const { colors } = useTheme();
  const { isRunning, progress } = experiment;
  const percent = Math.round(progress * 100);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <AppText variant="caption" tone="secondaryText">
          {description}
        </AppText>
      </View>
      {children}
      <AppButton
        label={isRunning ? "Running…" : runLabel}
        isBusy={isRunning}
        onPress={onRun}
      />
      {isRunning && (
        <View
          accessible
          role="progressbar"
          aria-label="Progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
        >
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: colors.primary },
            ]}
          />
        </View>
      )}
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  text: { gap: 2, paddingHorizontal: SPACING.xs },
  bar: { height: 6, borderRadius: 3 },
});

export default ExperimentCard;
