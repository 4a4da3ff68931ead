import { MIN_TEAM_COUNT } from "../../config/limits";
import { describeTeamSizes } from "../../domain/teams";
import SegmentedControl from "../common/SegmentedControl";
import Stepper from "../common/Stepper";
import OptionRow from "../common/OptionRow";

const TEAM_FIELDS = [
  {
    value: "teamCount",
    label: "Number of teams",
    title: "Teams",
    min: MIN_TEAM_COUNT,
  },
  { value: "teamSize", label: "Team size", title: "Names per team", min: 1 },
];

/** `toolInput` is null while the input is invalid, and the sizes are then not previewed. */
const TeamControls = ({ input, names, toolInput, onChange }) => {
  const field = TEAM_FIELDS.find(({ value }) => value === input.teamField);
  return (
    <>
      <SegmentedControl
        label="Split by"
        options={TEAM_FIELDS}
        value={field.value}
        onChange={(teamField) => onChange({ teamField })}
      />
      <OptionRow
        title={field.title}
        description={
          toolInput
            ? describeTeamSizes(names.length, toolInput.teamCount)
            : undefined
        }
      >
        <Stepper
          label={field.label.toLowerCase()}
          value={input[field.value]}
          min={field.min}
          max={Math.max(MIN_TEAM_COUNT, names.length)}
          onChange={(value) => onChange({ [field.value]: value })}
        />
      </OptionRow>
    </>
  );
};

export default TeamControls;
