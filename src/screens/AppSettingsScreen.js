import { ActivityIndicator } from "react-native-paper";
import AppIcon from "../components/common/AppIcon";
import ListRow from "../components/common/ListRow";
import ScrollBody from "../components/common/ScrollBody";
import StackScreen from "../components/common/StackScreen";
import RetentionSetting from "../components/settings/RetentionSetting";
import SettingsRow from "../components/settings/SettingsRow";
import SettingsSection from "../components/settings/SettingsSection";
import SettingSwitch from "../components/settings/SettingSwitch";
import SpeechRateSetting from "../components/settings/SpeechRateSetting";
import { useEntitlement } from "../context/EntitlementContext";
import { useServices } from "../context/ServicesContext";
import { useSettings } from "../context/SettingsContext";
import { describeTier } from "../domain/tierText";
import { useStoreActions } from "../hooks/useStoreActions";

const PRIVACY_STATEMENT =
  "No account, analytics or tracking. Your results, names and settings are stored on this device and left out of cloud backups. Fairfall only contacts your app store, about Pro. The banner is built in, and read-aloud uses your device's own voice.";

const CHEVRON = <AppIcon name="chevron-right" size={24} tone="secondaryText" />;

const AppSettingsScreen = ({ navigation }) => {
  const { appVersion } = useServices();
  const { isSystemMotionReduced } = useSettings();
  const entitlement = useEntitlement();
  const { activeAction, restorePurchase } = useStoreActions();

  return (
    <StackScreen title="Settings">
      <ScrollBody>
        <SettingsSection title="Read aloud">
          <SettingSwitch
            settingName="autoSpeak"
            icon="volume-high"
            title="Auto-speak results"
            description="Hear each result as it appears"
          />
          <SpeechRateSetting />
        </SettingsSection>
        <SettingsSection title="Touch and motion">
          <SettingSwitch
            settingName="haptics"
            icon="vibrate"
            title="Haptics"
            description="A light tap when a result lands"
          />
          <SettingSwitch
            settingName="reduceMotion"
            icon="motion-pause-outline"
            title="Reduce motion"
            description={
              isSystemMotionReduced
                ? "Already on in your device settings"
                : "Show results without animation"
            }
          />
        </SettingsSection>
        <SettingsSection title="Results">
          <RetentionSetting />
          <SettingsRow
            icon="shield-check-outline"
            title="Fairness Lab"
            description="Test the odds for yourself"
            accessory={CHEVRON}
            onPress={() => navigation.navigate("FairnessLab")}
          />
        </SettingsSection>
        <SettingsSection title="Purchase">
          <SettingsRow
            icon="crown"
            title="Fairfall Pro"
            description={describeTier(entitlement)}
            accessory={CHEVRON}
            onPress={() => navigation.navigate("Pro")}
          />
          <SettingsRow
            icon="restore"
            title="Restore purchase"
            description="If you have bought Pro before"
            aria-busy={activeAction !== null}
            accessory={activeAction && <ActivityIndicator />}
            onPress={restorePurchase}
          />
        </SettingsSection>
        <SettingsSection title="About">
          <ListRow
            accessible
            icon="lock-outline"
            title="Privacy"
            description={PRIVACY_STATEMENT}
          />
          <ListRow
            accessible
            icon="information-outline"
            title="Version"
            description={appVersion}
          />
        </SettingsSection>
      </ScrollBody>
    </StackScreen>
  );
};

export default AppSettingsScreen;
