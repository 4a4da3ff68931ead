import { useState } from "react";
import EmptyState from "../components/common/EmptyState";
import ScreenToolbar from "../components/common/ScreenToolbar";
import SegmentedControl from "../components/common/SegmentedControl";
import StackScreen from "../components/common/StackScreen";
import OddsTests from "../components/fairness/OddsTests";
import ResultCheck from "../components/fairness/ResultCheck";
import ResultLoader from "../components/results/ResultLoader";

const SECTIONS = [
  { value: "result", label: "This result" },
  { value: "odds", label: "Test the odds" },
];

const FairnessLabScreen = ({ navigation, route }) => {
  const resultId = route.params?.resultId;
  const [section, setSection] = useState(resultId ? "result" : "odds");

  const resultSection = resultId ? (
    <ResultLoader
      resultId={resultId}
      renderResult={(result) => <ResultCheck result={result} />}
    />
  ) : (
    <EmptyState
      icon="shield-search"
      title="No result chosen"
      description="Tap Fairness under any result to see the random bytes behind it."
      action={{
        label: "Open History",
        variant: "tonal",
        onPress: () => navigation.popTo("Tools", { screen: "History" }),
      }}
    />
  );

  return (
    <StackScreen title="Fairness Lab">
      <ScreenToolbar>
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </ScreenToolbar>
      {section === "result" ? resultSection : <OddsTests />}
    </StackScreen>
  );
};

export default FairnessLabScreen;
