import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import AppIconButton from "./AppIconButton";
import AppModal from "./AppModal";
import AppText from "./AppText";
import ButtonPair from "./ButtonPair";
import InlineMessage from "./InlineMessage";
import ScreenFooter from "./ScreenFooter";
import ScrollBody from "./ScrollBody";
import SurfaceCard from "./SurfaceCard";

/**
 * A sheet at the top of the screen, above the keyboard. It is open while mounted,
 * and keeps its state hidden while another screen is pushed over its own.
 * `inputRef` is focused on show, because `autoFocus` inside an Android modal does
 * not open the keyboard. With `hasUnsavedText`, closing asks first.
 */
const TopSheet = ({
  title,
  inputRef,
  hasUnsavedText = false,
  footer,
  onClose,
  children,
}) => {
  const isScreenFocused = useIsFocused();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const handleRequestClose = () =>
    hasUnsavedText ? setIsConfirmingDiscard(true) : onClose();

  const discardPrompt = (
    <>
      <InlineMessage severity="warning" message="Discard your changes?" />
      <ButtonPair
        secondary={{ label: "Discard", onPress: onClose }}
        primary={{
          label: "Keep editing",
          onPress: () => setIsConfirmingDiscard(false),
        }}
      />
    </>
  );

  return (
    <AppModal
      isVisible={isScreenFocused}
      onRequestClose={handleRequestClose}
      onShow={() => inputRef?.current?.focus()}
    >
      <SurfaceCard style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <AppIconButton
            icon="close"
            label="Close"
            onPress={handleRequestClose}
          />
        </View>
        <ScrollBody>{children}</ScrollBody>
        <ScreenFooter>
          {isConfirmingDiscard ? discardPrompt : footer}
        </ScreenFooter>
      </SurfaceCard>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: 0,
    padding: 0,
    paddingBottom: SPACING.lg,
    borderRadius: RADIUS.hero,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
});

export default TopSheet;
