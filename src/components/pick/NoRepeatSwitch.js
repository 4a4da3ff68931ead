import AppSwitch from "../common/AppSwitch";
import Touchable from "../common/Touchable";
import OptionRow from "../common/OptionRow";

const NoRepeatSwitch = ({ value, onChange }) => (
  <Touchable
    role="switch"
    aria-label="No repeats"
    aria-checked={value}
    onPress={() => onChange(!value)}
  >
    <OptionRow title="No repeats">
      <AppSwitch value={value} />
    </OptionRow>
  </Touchable>
);

export default NoRepeatSwitch;
