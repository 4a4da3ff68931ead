import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { useServices } from "../context/ServicesContext";
import {
  createHistoryList,
  HISTORY_PAGE_SIZE,
  reduceHistoryList,
} from "../domain/historyList";

/** The paged history of `tool`, or of every tool if null. It loads only while its screen is focused. */
export const useHistoryList = (tool) => {
  const repository = useServices().storage.results;
  const isFocused = useIsFocused();
  const [{ results, request, hasFailed }, dispatch] = useReducer(
    reduceHistoryList,
    tool,
    createHistoryList,
  );

  useEffect(() => repository.subscribeToChanges(dispatch), [repository]);

  useEffect(() => {
    if (request && isFocused) {
      repository
        .listResults({
          tool,
          beforeId: request.beforeId,
          pageSize: HISTORY_PAGE_SIZE,
        })
        .then(
          (page) => dispatch({ type: "pageLoaded", request, page }),
          () => dispatch({ type: "pageFailed" }),
        );
    }
  }, [repository, tool, request, isFocused]);

  return {
    results,
    hasFailed,
    isLoading: request !== null,
    loadNextPage: () => dispatch({ type: "endReached" }),
    reloadList: () => dispatch({ type: "invalidated" }),
  };
};
