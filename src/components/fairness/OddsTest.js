import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useExperiment } from "../../hooks/useExperiment";
import ExperimentCard from "./ExperimentCard";

/**
 * One experiment with its single setting and its report. `onReportShown` receives
 * the top of a new report, so that the parent can scroll to it.
 */
const OddsTest = ({
  initialSetting,
  createExperiment,
  renderSetting,
  renderReport,
  onReportShown,
  ...cardProps
}) => {
  const [setting, setSetting] = useState(initialSetting);
  const experiment = useExperiment();
  const shownTallyRef = useRef(null);

  const handleChangeSetting = (newSetting) => {
    setSetting(newSetting);
    experiment.resetExperiment();
  };

  const handleReportLayout = (event) => {
    if (shownTallyRef.current !== experiment.tally) {
      shownTallyRef.current = experiment.tally;
      onReportShown(event.nativeEvent.layout.y);
    }
  };

  return (
    <>
      <ExperimentCard
        {...cardProps}
        experiment={experiment}
        onRun={() => experiment.startExperiment(createExperiment(setting))}
      >
        {renderSetting(setting, handleChangeSetting)}
      </ExperimentCard>
      {experiment.tally && (
        <View style={styles.report} onLayout={handleReportLayout}>
          {renderReport(experiment.tally)}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  report: { gap: SPACING.md },
});

export default OddsTest;
