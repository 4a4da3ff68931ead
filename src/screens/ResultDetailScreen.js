import { StyleSheet, View } from "react-native";
import AppIconButton from "../components/common/AppIconButton";
import NoteCard from "../components/common/NoteCard";
import Overline from "../components/common/Overline";
import ScreenToolbar from "../components/common/ScreenToolbar";
import ScrollBody from "../components/common/ScrollBody";
import StackScreen from "../components/common/StackScreen";
import LadderReplay from "../components/ladder/LadderReplay";
import ResultLoader from "../components/results/ResultLoader";
import ResultView from "../components/results/ResultView";
import { SPACING } from "../config/layout";
import { TOOL_DISPLAY } from "../config/tools";
import { listEntrants } from "../domain/names";
import { formatCount, formatList } from "../domain/text";
import { formatDateTime } from "../domain/time";
import { useResultDeletion } from "../hooks/useResultDeletion";
import { useScreenSize } from "../hooks/useScreenSize";

const ResultDetailScreen = ({ navigation, route }) => {
  const { resultId } = route.params;
  const { contentWidth } = useScreenSize();
  const deleteResult = useResultDeletion();

  const handleDelete = async () => {
    if ((await deleteResult(resultId)) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const renderResult = (result) => (
    <>
      <ScreenToolbar>
        <Overline
          style={styles.date}
        >{`${TOOL_DISPLAY[result.tool].label} · ${formatDateTime(result.createdAt)}`}</Overline>
      </ScreenToolbar>
      {result.tool === "ladder" ? (
        <LadderReplay result={result} />
      ) : (
        <ScrollBody>
          <View style={styles.result}>
            <ResultView result={result} width={contentWidth} />
          </View>
          {result.tool === "names" && (
            <NoteCard
              title="Who was in the draw"
              text={formatList(listEntrants(result.input))}
            />
          )}
          <NoteCard
            title="How it was drawn"
            text={`It took ${formatCount(result.draws.length, "draw")} from this device's cryptographic random source. Tap Fairness to check each one.`}
          />
        </ScrollBody>
      )}
    </>
  );

  return (
    <StackScreen
      title="Result"
      headerButtons={
        <AppIconButton
          icon="trash-can-outline"
          size={24}
          label="Delete"
          onPress={handleDelete}
        />
      }
    >
      <ResultLoader resultId={resultId} renderResult={renderResult} />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  result: { minHeight: 440 },
  date: { paddingLeft: SPACING.xs },
});

export default ResultDetailScreen;
