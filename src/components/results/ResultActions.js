import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { useShareResult } from "../../context/ShareContext";
import { useSpeech } from "../../context/SpeechContext";
import AppChip from "../common/AppChip";

/** Speak, Share and Fairness. They are disabled while `result` is null. */
const ResultActions = ({ result, variant = "hero" }) => {
  const navigation = useNavigation();
  const shareResult = useShareResult();
  const { spokenText, speakText, stopSpeech } = useSpeech();
  const { id: resultId, summary } = result ?? {};
  const isSpeaking = result !== null && spokenText === summary;
  const chipProps = {
    variant,
    disabled: result === null,
    style: styles.action,
  };

  // Speech must not outlast the only button that stops it.
  const handleUnmount = useEffectEvent(() => isSpeaking && stopSpeech());
  useEffect(() => () => handleUnmount(), []);

  return (
    <View testID={resultId && `result-actions-${resultId}`} style={styles.row}>
      <AppChip
        {...chipProps}
        label={isSpeaking ? "Stop" : "Speak"}
        icon={isSpeaking ? "stop" : "volume-high"}
        onPress={isSpeaking ? stopSpeech : () => speakText(summary)}
      />
      <AppChip
        {...chipProps}
        label="Share"
        icon="share-variant"
        onPress={() => shareResult(result)}
      />
      <AppChip
        {...chipProps}
        label="Fairness"
        icon="shield-check-outline"
        onPress={() => navigation.navigate("FairnessLab", { resultId })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignSelf: "stretch", gap: 6 },
  action: { flexGrow: 1, flexShrink: 1 },
});

export default ResultActions;
