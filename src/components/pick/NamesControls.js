import { POOL_EMPTY_MESSAGE } from "../../domain/names";
import { formatList } from "../../domain/text";
import AppChip from "../common/AppChip";
import Stepper from "../common/Stepper";
import NoRepeatSwitch from "./NoRepeatSwitch";
import OptionRow from "../common/OptionRow";

const describeDrawnNames = ({ remaining, drawn }) => {
  if (drawn.length === 0) {
    return "No one drawn yet";
  }
  return `${remaining.length === 0 ? POOL_EMPTY_MESSAGE : "Drawn"}: ${formatList(drawn)}`;
};

/** `pool` is the result of `getNamePool` for the list of `names`. */
const NamesControls = ({ input, names, pool, onChange, onResetPool }) => (
  <>
    <OptionRow title="How many">
      <Stepper
        label="names to draw"
        value={input.nameCount}
        min={1}
        max={Math.max(1, names.length)}
        onChange={(nameCount) => onChange({ nameCount })}
      />
    </OptionRow>
    <NoRepeatSwitch
      value={input.noRepeatNames}
      onChange={(noRepeatNames) => onChange({ noRepeatNames })}
    />
    {input.noRepeatNames && names.length > 0 && (
      <OptionRow
        title={`${pool.remaining.length} of ${names.length} left`}
        description={describeDrawnNames(pool)}
      >
        <AppChip
          variant="tonal"
          label="Reset pool"
          icon="restore"
          disabled={pool.drawn.length === 0}
          onPress={onResetPool}
        />
      </OptionRow>
    )}
  </>
);

export default NamesControls;
