import EmptyState from "./EmptyState";

/** Fills the screen after a failure that a retry may fix. */
const ErrorState = ({
  title,
  description = "Nothing was deleted.",
  onRetry,
}) => (
  <EmptyState
    icon="alert-circle-outline"
    title={title}
    description={description}
    action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
  />
);

export default ErrorState;
