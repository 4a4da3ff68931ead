import { useState } from "react";
import { RETAINED_RESULT_COUNT } from "../../config/limits";
import { useServices } from "../../context/ServicesContext";
import { useSettings } from "../../context/SettingsContext";
import { formatCount } from "../../domain/text";
import { useToast } from "../../hooks/useToast";
import ConfirmSheet from "../common/ConfirmSheet";
import SegmentedControl from "../common/SegmentedControl";
import SettingWithControls from "./SettingWithControls";

const RETENTION_OPTIONS = [
  { value: "all", label: "Keep all" },
  {
    value: RETAINED_RESULT_COUNT,
    label: `Keep the last ${RETAINED_RESULT_COUNT}`,
  },
];

const describeDeletion = (excessCount) =>
  `${
    excessCount > 0
      ? `This deletes ${formatCount(excessCount, "older result")} now, for good.`
      : "No results are deleted now."
  } From here on, the oldest result is deleted whenever there are more than ${RETAINED_RESULT_COUNT}.`;

const RetentionSetting = () => {
  const { storage } = useServices();
  const { retention } = useSettings().settings;
  const { attemptWrite } = useToast();
  const [excessCount, setExcessCount] = useState(null);

  const handleChange = (newRetention) =>
    attemptWrite(async () => {
      if (newRetention === "all") {
        await storage.setRetention(newRetention);
      } else if (newRetention !== retention) {
        setExcessCount((await storage.results.countResults()) - newRetention);
      }
    });

  return (
    <SettingWithControls
      icon="history"
      title="History retention"
      description="How many results stay on this device"
    >
      <SegmentedControl
        label="History retention"
        options={RETENTION_OPTIONS}
        value={retention}
        onChange={handleChange}
      />
      {excessCount !== null && (
        <ConfirmSheet
          title={`Keep the last ${RETAINED_RESULT_COUNT}?`}
          message={describeDeletion(excessCount)}
          confirmLabel="Limit history"
          onConfirm={() =>
            attemptWrite(() => storage.setRetention(RETAINED_RESULT_COUNT))
          }
          onClose={() => setExcessCount(null)}
        />
      )}
    </SettingWithControls>
  );
};

export default RetentionSetting;
