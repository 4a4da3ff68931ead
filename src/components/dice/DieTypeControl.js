import { STANDARD_DIE_SIDES } from "../../config/limits";
import SegmentedControl from "../common/SegmentedControl";

const DIE_OPTIONS = STANDARD_DIE_SIDES.map((sides) => ({
  value: sides,
  label: `d${sides}`,
}));

const DieTypeControl = ({ sides, onChange }) => (
  <SegmentedControl
    label="Die type"
    options={DIE_OPTIONS}
    value={sides}
    onChange={onChange}
  />
);

export default DieTypeControl;
