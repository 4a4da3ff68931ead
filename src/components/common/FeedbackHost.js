import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { SPACING } from "../../config/layout";
import LiveRegion from "./LiveRegion";
import ToastCard from "./ToastCard";

// The library keeps a hidden toast mounted, where a screen reader would find it.
const renderToast = ({ isVisible, type, text1, props, hide }) =>
  isVisible && (
    <ToastCard
      message={text1}
      isError={type === "error"}
      onUndo={props.onUndo}
      onHide={hide}
    />
  );

const TOAST_CONFIG = { info: renderToast, error: renderToast };

/** Shows toasts and announcements. A native modal covers the root's host and needs its own. */
const FeedbackHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Toast
        type="info"
        config={TOAST_CONFIG}
        topOffset={insets.top + SPACING.sm}
      />
      <LiveRegion />
    </>
  );
};

export default FeedbackHost;
