import { useCallback } from "react";
import { useServices } from "../../context/ServicesContext";
import { useAsyncValue } from "../../hooks/useAsyncValue";
import EmptyState from "../common/EmptyState";
import ErrorState from "../common/ErrorState";
import LoadingState from "../common/LoadingState";

/** Loads a saved result with its draws and passes it to `renderResult`. */
const ResultLoader = ({ resultId, renderResult }) => {
  const { results } = useServices().storage;
  const loadResult = useCallback(
    () => results.getResult(resultId),
    [results, resultId],
  );
  const { status, value: result, retryLoad } = useAsyncValue(loadResult);

  if (status === "loading") {
    return <LoadingState />;
  }
  if (status === "failed") {
    return <ErrorState title="Couldn't load this result" onRetry={retryLoad} />;
  }
  if (result === null) {
    return (
      <EmptyState
        icon="trash-can-outline"
        title="This result was deleted"
        description="Its random draws were deleted with it."
      />
    );
  }
  return renderResult(result);
};

export default ResultLoader;
