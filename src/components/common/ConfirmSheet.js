import { StyleSheet } from "react-native";
import { SPACING } from "../../config/layout";
import AppText from "./AppText";
import ButtonPair from "./ButtonPair";
import TopSheet from "./TopSheet";

/** Asks before a destructive action. It closes on either answer. */
const ConfirmSheet = ({ title, message, confirmLabel, onConfirm, onClose }) => {
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <TopSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: "Cancel", onPress: onClose }}
          primary={{
            label: confirmLabel,
            variant: "danger",
            onPress: handleConfirm,
          }}
        />
      }
    >
      <AppText tone="secondaryText" style={styles.message}>
        {message}
      </AppText>
    </TopSheet>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});

export default ConfirmSheet;
