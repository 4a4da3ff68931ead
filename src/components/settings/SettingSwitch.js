import { useSettings } from "../../context/SettingsContext";
import AppSwitch from "../common/AppSwitch";
import SettingsRow from "./SettingsRow";

/** Toggles the boolean setting `settingName`. */
const SettingSwitch = ({ settingName, ...rowProps }) => {
  const { settings, updateSettings } = useSettings();
  const isEnabled = settings[settingName];
  return (
    <SettingsRow
      role="switch"
      aria-checked={isEnabled}
      accessory={<AppSwitch value={isEnabled} />}
      onPress={() => updateSettings({ [settingName]: !isEnabled })}
      {...rowProps}
    />
  );
};

export default SettingSwitch;
