import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  applyPreset,
  equalizeCounts,
  hasTypedPrizes,
} from "../../domain/ladderInput";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useToast } from "../../hooks/useToast";
import AppButton from "../common/AppButton";
import InlineMessage from "../common/InlineMessage";
import ScreenFooter from "../common/ScreenFooter";
import ScrollBody from "../common/ScrollBody";
import SegmentedControl from "../common/SegmentedControl";
import EntryColumns from "./EntryColumns";
import LadderHeadline from "./LadderHeadline";
import LadderIllustration from "./LadderIllustration";
import PresetChips from "./PresetChips";

const PLAY_MODES = [
  { value: "auto", label: "Play all in turn" },
  { value: "tap", label: "Tap to reveal" },
];

/** `error` is the result of `findLadderInputError`; `onChange` is a state setter. */
const LadderEditor = ({
  input,
  error,
  maxPlayerCount,
  onChange,
  onRun,
  onViewportLayout,
}) => {
  const navigation = useNavigation();
  const { isShort } = useScreenSize();
  const { showInfo } = useToast();

  const handleOpenPro = () => navigation.navigate("Pro");

  const handleSelectPreset = (presetId) => {
    onChange(applyPreset(input, presetId));
    if (hasTypedPrizes(input)) {
      showInfo("Prizes replaced", () =>
        onChange((current) => ({
          ...current,
          prizes: input.prizes,
          presetId: null,
        })),
      );
    }
  };

  const errorActions = {
    overLimit: { label: "See Pro", onPress: handleOpenPro },
    countMismatch: {
      label: "Even them",
      onPress: () => onChange(equalizeCounts),
    },
  };

  return (
    <>
      <ScrollBody onLayout={onViewportLayout}>
        {!isShort && (
          <LadderHeadline
            style={styles.headline}
            overline="Ladder draw"
            title={`A 1 in ${input.players.length} chance at each prize`}
          >
            <LadderIllustration />
          </LadderHeadline>
        )}
        <PresetChips presetId={input.presetId} onSelect={handleSelectPreset} />
        <EntryColumns
          input={input}
          maxCount={maxPlayerCount}
          onChange={onChange}
          onOpenPro={handleOpenPro}
        />
        <SegmentedControl
          label="Play mode"
          options={PLAY_MODES}
          value={input.playMode}
          onChange={(playMode) => onChange({ ...input, playMode })}
        />
      </ScrollBody>
      <ScreenFooter>
        {error && (
          <InlineMessage
            message={error.message}
            action={errorActions[error.type]}
          />
        )}
        <AppButton
          label="Run"
          icon="play"
          disabled={error !== null}
          onPress={onRun}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
});

export default LadderEditor;
