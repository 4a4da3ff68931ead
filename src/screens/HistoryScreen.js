import { useState } from "react";
import TabScreen from "../components/common/TabScreen";
import HistoryList from "../components/history/HistoryList";
import ToolFilterChips from "../components/history/ToolFilterChips";

const HistoryScreen = () => {
  const [tool, setTool] = useState(null);
  return (
    <TabScreen title="History">
      <ToolFilterChips selectedTool={tool} onSelect={setTool} />
      <HistoryList key={tool} tool={tool} />
    </TabScreen>
  );
};

export default HistoryScreen;
