import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { isSameDay } from "date-fns/isSameDay";
import { useCallback } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, SPACING } from "../../config/layout";
import { TOOL_DISPLAY } from "../../config/tools";
import { formatDay } from "../../domain/time";
import { useClock } from "../../hooks/useClock";
import { useHistoryList } from "../../hooks/useHistoryList";
import { useResultDeletion } from "../../hooks/useResultDeletion";
import EmptyState from "../common/EmptyState";
import ErrorState from "../common/ErrorState";
import LoadingState from "../common/LoadingState";
import Overline from "../common/Overline";
import ClearHistoryButton from "./ClearHistoryButton";
import HistoryRow from "./HistoryRow";

const EmptyHistory = ({ tool }) => {
  const navigation = useNavigation();
  const { label, icon, tabName } = TOOL_DISPLAY[tool ?? "dice"];
  const action = {
    label: `Open ${tabName}`,
    variant: "tonal",
    onPress: () => navigation.navigate(tabName),
  };
  return tool ? (
    <EmptyState
      icon={icon}
      title={`No ${label} results yet`}
      description="They will appear here as you make them."
      action={action}
    />
  ) : (
    <EmptyState
      icon="history"
      title="No results yet. Roll, flip or pick something."
      description="Every result is kept here, on this device."
      action={action}
    />
  );
};

/** The results of `tool`, or of every tool if null, grouped by day. */
const HistoryList = ({ tool }) => {
  const navigation = useNavigation();
  const [now, refreshNow] = useClock();
  useFocusEffect(refreshNow);
  const { results, isLoading, hasFailed, loadNextPage, reloadList } =
    useHistoryList(tool);
  const deleteResult = useResultDeletion();

  const handleOpen = useCallback(
    (resultId) => navigation.navigate("ResultDetail", { resultId }),
    [navigation],
  );

  const renderItem = ({ item: result, index }) => {
    const isSameDayAs = (neighbor) =>
      neighbor !== undefined && isSameDay(neighbor.createdAt, result.createdAt);
    const isFirst = !isSameDayAs(results[index - 1]);
    return (
      <>
        {isFirst && (
          <View style={styles.dayHeader}>
            <Overline role="heading" style={styles.day}>
              {formatDay(result.createdAt, now)}
            </Overline>
            {index === 0 && <ClearHistoryButton />}
          </View>
        )}
        <HistoryRow
          result={result}
          isFirst={isFirst}
          isLast={!isSameDayAs(results[index + 1])}
          onOpen={handleOpen}
          onDelete={deleteResult}
        />
      </>
    );
  };

  if (hasFailed) {
    return (
      <ErrorState title="Couldn't load your history" onRetry={reloadList} />
    );
  }
  if (results.length === 0) {
    return isLoading ? <LoadingState /> : <EmptyHistory tool={tool} />;
  }
  return (
    <FlatList
      testID="history-list"
      data={results}
      renderItem={renderItem}
      windowSize={7}
      contentContainerStyle={CONTENT_COLUMN}
      onEndReached={loadNextPage}
    />
  );
};

const styles = StyleSheet.create({
  dayHeader: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
  },
  day: { flex: 1, paddingLeft: SPACING.xs },
});

export default HistoryList;
