import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useSettings } from "../../context/SettingsContext";
import { useSpeech } from "../../context/SpeechContext";
import AppChip from "../common/AppChip";
import Stepper from "../common/Stepper";
import SettingWithControls from "./SettingWithControls";

const SAMPLE_TEXT = "This is how fast Fairfall reads your results.";

const SpeechRateSetting = () => {
  const { settings, updateSettings } = useSettings();
  const { speakText } = useSpeech();

  return (
    <SettingWithControls
      icon="speedometer"
      title="Speech rate"
      description="From half to double speed"
    >
      <View style={styles.row}>
        <AppChip
          label="Sample"
          accessibleLabel="Play a sample"
          icon="play"
          style={styles.sample}
          onPress={() => speakText(SAMPLE_TEXT)}
        />
        <Stepper
          label="speech rate"
          value={settings.speechRate}
          min={0.5}
          max={2}
          step={0.25}
          valueWidth={68}
          formatValue={(rate) => `${rate}×`}
          onChange={(speechRate) => updateSettings({ speechRate })}
        />
      </View>
    </SettingWithControls>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  sample: { flex: 1 },
});

export default SpeechRateSetting;
