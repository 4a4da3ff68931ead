import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { TRIAL_COUNT } from "../../domain/odds";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppText from "../common/AppText";
import SurfaceCard from "../common/SurfaceCard";
import CountTable from "./CountTable";
import HeatMap from "./HeatMap";
import VerdictCard from "./VerdictCard";

const formatShare = (count) => `${((100 * count) / TRIAL_COUNT).toFixed(1)}%`;

const formatShareRange = (matrix) =>
  `${formatShare(Math.min(...matrix.flat()))} to ${formatShare(Math.max(...matrix.flat()))}`;

/** `tally` is that of `createLadderExperiment`. */
const LadderOddsReport = ({ tally }) => {
  const { contentWidth } = useScreenSize();
  const { shuffled, unshuffled } = tally;
  const mapProps = {
    size: contentWidth / 2 - SPACING.xl,
    maxCount: Math.max(...shuffled.flat(), ...unshuffled.flat()),
  };

  return (
    <>
      <VerdictCard
        severity="success"
        title={`A fair share is ${formatShare(TRIAL_COUNT / shuffled.length)}`}
        description={`Fairfall gave ${formatShareRange(shuffled)}. The same ladders without the prize shuffle gave ${formatShareRange(unshuffled)}.`}
      />
      <SurfaceCard>
        <View style={styles.maps}>
          <HeatMap
            {...mapProps}
            title="Fairfall"
            caption={formatShareRange(shuffled)}
            matrix={shuffled}
          />
          <HeatMap
            {...mapProps}
            title="No prize shuffle"
            caption={formatShareRange(unshuffled)}
            matrix={unshuffled}
          />
        </View>
        <AppText variant="caption" tone="secondaryText" align="center">
          Rows are players and columns are prizes. The stronger the color, the
          more often that player got that prize. Even color is fair.
        </AppText>
      </SurfaceCard>
      <CountTable
        columnTitles={["Player 1 got", "Fairfall", "No shuffle"]}
        rows={shuffled[0].map((count, index) => [
          `Prize ${index + 1}`,
          formatShare(count),
          formatShare(unshuffled[0][index]),
        ])}
      />
    </>
  );
};

const styles = StyleSheet.create({
  maps: { flexDirection: "row", justifyContent: "space-between", padding: 2 },
});

export default LadderOddsReport;
