import { useState } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../config/layout";
import { useServices } from "../../context/ServicesContext";
import { useToast } from "../../hooks/useToast";
import ConfirmSheet from "../common/ConfirmSheet";
import ControlLabel from "../common/ControlLabel";
import Touchable from "../common/Touchable";

const ClearHistoryButton = () => {
  const { results } = useServices().storage;
  const { hideToast, attemptWrite } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const handlePress = () => {
    // A pending Undo would bring a result back into the cleared history.
    hideToast();
    setIsConfirming(true);
  };

  return (
    <>
      <Touchable
        aria-label="Clear all"
        onPress={handlePress}
        style={styles.button}
      >
        <ControlLabel tone="primary">Clear all</ControlLabel>
      </Touchable>
      {isConfirming && (
        <ConfirmSheet
          title="Clear all history?"
          message="This deletes every result from every tool, with its random draws, and can't be undone. Saved setups, name pools and the coin tally stay."
          confirmLabel="Delete all results"
          onConfirm={() => attemptWrite(results.clearResults)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
});

export default ClearHistoryButton;
