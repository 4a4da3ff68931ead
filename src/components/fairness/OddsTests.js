import { useRef } from "react";
import { MIN_LADDER_PLAYERS, PRO_LIMITS } from "../../config/limits";
import {
  createDieExperiment,
  createLadderExperiment,
  TRIAL_COUNT,
} from "../../domain/odds";
import { formatInteger } from "../../domain/text";
import OptionRow from "../common/OptionRow";
import ScrollBody from "../common/ScrollBody";
import Stepper from "../common/Stepper";
import DieTypeControl from "../dice/DieTypeControl";
import DieOddsReport from "./DieOddsReport";
import LadderOddsReport from "./LadderOddsReport";
import NoteCard from "../common/NoteCard";
import OddsTest from "./OddsTest";

/** Leaves the Run button in view above a report. */
const REPORT_SCROLL_MARGIN = 88;

const OddsTests = () => {
  const bodyRef = useRef(null);

  const handleReportShown = (reportTop) =>
    bodyRef.current.scrollToOffset(reportTop - REPORT_SCROLL_MARGIN);

  return (
    <ScrollBody ref={bodyRef}>
      <OddsTest
        title="Is the die fair?"
        description="Roll one die many times and see whether each face comes up about equally often."
        runLabel={`Run ${formatInteger(TRIAL_COUNT)} test rolls`}
        initialSetting={6}
        createExperiment={createDieExperiment}
        renderSetting={(sides, onChange) => (
          <DieTypeControl sides={sides} onChange={onChange} />
        )}
        renderReport={(tally) => <DieOddsReport counts={tally} />}
        onReportShown={handleReportShown}
      />
      <OddsTest
        title="Is the ladder fair?"
        description="A classic ladder favors the prizes near your starting line. Compare it with Fairfall's, which also shuffles the prizes."
        runLabel={`Run ${formatInteger(TRIAL_COUNT)} ladders`}
        initialSetting={8}
        createExperiment={createLadderExperiment}
        renderSetting={(playerCount, onChange) => (
          <OptionRow title="Players">
            <Stepper
              label="players"
              value={playerCount}
              min={MIN_LADDER_PLAYERS}
              max={PRO_LIMITS.maxLadderPlayers}
              onChange={onChange}
            />
          </OptionRow>
        )}
        renderReport={(tally) => <LadderOddsReport tally={tally} />}
        onReportShown={handleReportShown}
      />
      <NoteCard
        title="The real thing"
        text="These tests use the same random source and the same rules as your own results. They aren't saved to History."
      />
    </ScrollBody>
  );
};

export default OddsTests;
