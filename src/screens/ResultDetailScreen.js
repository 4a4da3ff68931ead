import { StyleSheet } from "react-native";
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
import { formatList } from "../domain/text";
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
          <ResultView result={result} width={contentWidth} />
          {result.tool === "names" && (
            <NoteCard
              title="Who was in the draw"
              text={formatList(listEntrants(result.input))}
            />
          )}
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
  date: { paddingLeft: SPACING.xs },
});

export default ResultDetailScreen;
