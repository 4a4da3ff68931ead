import { createPickConfig } from "../../domain/pickSetup";
import SurfaceCard from "../common/SurfaceCard";
import SetupButtons from "../setups/SetupButtons";
import NameListControl from "./NameListControl";
import NamesControls from "./NamesControls";
import NumberControls from "./NumberControls";
import TeamControls from "./TeamControls";

/** The card of inputs for the current mode. `pick` is the result of `usePickTools`. */
const PickControls = ({ pick, onEditList }) => {
  const {
    input,
    toolInput,
    error,
    list,
    listSetup,
    pool,
    updateInput,
    resetPool,
  } = pick;
  const { mode } = input;
  const setupProps = {
    mode,
    config: toolInput && createPickConfig(input, toolInput),
  };

  if (mode === "number") {
    return (
      <SurfaceCard>
        <NumberControls
          input={input}
          invalidField={error?.field}
          onChange={updateInput}
        />
        <SetupButtons {...setupProps} />
      </SurfaceCard>
    );
  }

  return (
    <SurfaceCard>
      <NameListControl list={list} listSetup={listSetup} onEdit={onEditList} />
      {mode === "names" && (
        <NamesControls
          input={input}
          names={list.names}
          pool={pool}
          onChange={updateInput}
          onResetPool={resetPool}
        />
      )}
      {mode === "teams" && (
        <TeamControls
          input={input}
          names={list.names}
          toolInput={toolInput}
          onChange={updateInput}
        />
      )}
      <SetupButtons
        {...setupProps}
        initialName={listSetup?.name}
        hasUnsavedPool={!listSetup}
        onSaved={(setupId) => updateInput({ setupId })}
      />
    </SurfaceCard>
  );
};

export default PickControls;
