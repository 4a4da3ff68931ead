import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useEntitlement } from "../../context/EntitlementContext";
import { useSetups } from "../../hooks/useSetups";
import { useToast } from "../../hooks/useToast";
import AppChip from "../common/AppChip";
import AppIcon from "../common/AppIcon";
import AppIconButton from "../common/AppIconButton";
import { getLockedLabel } from "../common/lockedLabel";
import SetupNameSheet from "./SetupNameSheet";

const HeaderButton = ({ label, isLocked, ...buttonProps }) => (
  <AppIconButton
    size={24}
    label={isLocked ? getLockedLabel(label) : label}
    {...buttonProps}
  >
    {isLocked && (
      <View style={styles.lockBadge}>
        <AppIcon name="lock" size={13} tone="lock" />
      </View>
    )}
  </AppIconButton>
);

const RowButton = (chipProps) => <AppChip style={styles.chip} {...chipProps} />;

/**
 * Save and Saved for the current tab, as chips or as header icons. `config` is null
 * while the input is invalid. `onSaved` receives the setup's id.
 */
const SetupButtons = ({
  mode,
  config,
  initialName,
  hasUnsavedPool = false,
  isInHeader = false,
  onSaved,
}) => {
  const navigation = useNavigation();
  const tabName = useRoute().name;
  const isLocked = !useEntitlement().limits.allowsSetups;
  const { setups, saveSetup } = useSetups(tabName);
  const { showInfo } = useToast();
  const [sheet, setSheet] = useState({ isOpen: false });
  const Button = isInHeader ? HeaderButton : RowButton;

  // A toast shown while the sheet is still mounted would close with it.
  useEffect(() => {
    if (sheet.savedName) {
      showInfo(`Saved “${sheet.savedName}”`);
    }
  }, [sheet, showInfo]);

  const handleOpenPro = () => navigation.navigate("Pro");

  const handleSubmit = async (name, replacedSetup) => {
    const id = await saveSetup(
      { id: replacedSetup?.id, name, mode, config },
      { takesUnsavedPool: hasUnsavedPool && !replacedSetup },
    );
    if (id) {
      setSheet({ isOpen: false, savedName: name });
      onSaved?.(id);
    }
  };

  return (
    <View style={[styles.row, !isInHeader && styles.chipRow]}>
      <Button
        label="Save"
        icon="bookmark-plus-outline"
        isLocked={isLocked}
        disabled={config === null && !isLocked}
        onPress={isLocked ? handleOpenPro : () => setSheet({ isOpen: true })}
      />
      <Button
        label="Saved"
        icon="bookmark-multiple-outline"
        isLocked={isLocked}
        onPress={
          isLocked && setups.length === 0
            ? handleOpenPro
            : () => navigation.navigate("SavedSetups", { tabName })
        }
      />
      {sheet.isOpen && !isLocked && (
        <SetupNameSheet
          canReplace
          title="Save this setup"
          submitLabel="Save setup"
          initialName={initialName}
          otherSetups={setups}
          onSubmit={handleSubmit}
          onClose={() => setSheet({ isOpen: false })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  chipRow: { gap: SPACING.sm },
  chip: { flex: 1 },
  lockBadge: { position: "absolute", right: 1, bottom: 5 },
});

export default SetupButtons;
