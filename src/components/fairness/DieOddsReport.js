import { useState } from "react";
import { StyleSheet } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../config/layout";
import { testUniformity } from "../../domain/odds";
import { formatInteger } from "../../domain/text";
import { useScreenSize } from "../../hooks/useScreenSize";
import AppButton from "../common/AppButton";
import StatTiles from "../common/StatTiles";
import SurfaceCard from "../common/SurfaceCard";
import CountTable from "./CountTable";
import VerdictCard from "./VerdictCard";

const CHART_HEIGHT = 200;
const PREVIEW_ROW_COUNT = 20;

const createChartTheme = ({ colors, fonts }) => ({
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.secondaryText,
  series: [colors.primary],
  typography: { fontFamily: fonts.body.fontFamily, axisLabelSize: 12 },
});

/** `counts[face - 1]` is how often a face came up. */
const DieOddsReport = ({ counts }) => {
  const theme = useTheme();
  const { contentWidth } = useScreenSize();
  const [rowCount, setRowCount] = useState(PREVIEW_ROW_COUNT);
  const {
    expectedCount,
    chiSquare,
    degreesOfFreedom,
    criticalValue,
    isSignificant,
  } = testUniformity(counts);
  const expectedText = formatInteger(Math.round(expectedCount));

  return (
    <>
      <VerdictCard
        severity={isSignificant ? "warning" : "success"}
        title={
          isSignificant ? "Outside the usual range" : "Within the usual range"
        }
        description={`Chi-square is usually under ${criticalValue.toFixed(2)}. Even a fair die falls outside that range about 1 run in 20.`}
      />
      <StatTiles
        stats={[
          { label: "Chi-square", value: chiSquare.toFixed(2) },
          { label: "Degrees of freedom", value: degreesOfFreedom, flex: 1.3 },
        ]}
      />
      <SurfaceCard style={styles.chartCard}>
        <BarChart
          data={counts.map((count, index) => ({
            face: String(index + 1),
            count,
          }))}
          xKey="face"
          yKey="count"
          width={contentWidth - 2 * SPACING.sm}
          height={CHART_HEIGHT}
          barRadius={counts.length > PREVIEW_ROW_COUNT ? 0 : 4}
          theme={createChartTheme(theme)}
          formatYLabel={formatInteger}
          accessibilityLabel={`Bar chart of rolls per face, from ${formatInteger(Math.min(...counts))} to ${formatInteger(Math.max(...counts))}, with ${expectedText} expected. The table below has every count.`}
        />
      </SurfaceCard>
      <CountTable
        columnTitles={["Face", "Rolled", "Expected"]}
        rows={counts
          .slice(0, rowCount)
          .map((count, index) => [
            index + 1,
            formatInteger(count),
            expectedText,
          ])}
        footer={
          rowCount < counts.length && (
            <AppButton
              variant="text"
              label={`Show all ${counts.length} faces`}
              onPress={() => setRowCount(counts.length)}
            />
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  chartCard: {
    alignItems: "center",
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
});

export default DieOddsReport;
