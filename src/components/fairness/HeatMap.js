import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Rect } from "react-native-svg";
import { SPACING } from "../../config/layout";
import AppText from "../common/AppText";

/** A square `matrix` of counts as cells whose color is full at `maxCount`. */
const HeatMap = ({ title, caption, matrix, maxCount, size }) => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Heat map, ${title}: ${caption}`}
      style={[styles.figure, { width: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${matrix.length} ${matrix.length}`}
      >
        {matrix.flatMap((counts, row) =>
          counts.map((count, column) => (
            <Rect
              key={`${row}-${column}`}
              x={column + 0.04}
              y={row + 0.04}
              width={0.92}
              height={0.92}
              rx={0.18}
              fill={colors.primary}
              fillOpacity={0.05 + (0.95 * count) / maxCount}
            />
          )),
        )}
      </Svg>
      <View>
        <AppText variant="label" align="center">
          {title}
        </AppText>
        <AppText variant="caption" tone="secondaryText" align="center">
          {caption}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { gap: SPACING.xs },
});

export default HeatMap;
