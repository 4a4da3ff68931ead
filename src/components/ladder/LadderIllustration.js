import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useLayoutSize } from "../../hooks/useLayoutSize";

const MIN_VISIBLE_HEIGHT = 56;
const COLUMN_XS = [20, 85, 150, 215, 280];
const GRID_PATH = `${COLUMN_XS.map((x) => `M${x} 18V100`).join("")}M20 52H85M20 82H85M85 38H150M150 60H215M215 42H280M215 78H280`;
const HIGHLIGHTED_PATH =
  "M85 18V32q0 6 6 6H144q6 0 6 6V54q0 6 6 6H209q6 0 6 6V72q0 6 6 6H274q6 0 6 6V100";

/** Decoration for whatever height the editor has to spare. */
const LadderIllustration = () => {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View style={styles.area} onLayout={handleLayout}>
      {size?.height >= MIN_VISIBLE_HEIGHT && (
        <Svg {...size} viewBox="0 0 300 120" style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={colors.onHero} strokeLinecap="round">
            <Path d={GRID_PATH} strokeWidth={2} strokeOpacity={0.3} />
            <Path d={HIGHLIGHTED_PATH} strokeWidth={4.5} />
          </G>
          {COLUMN_XS.map((x) => (
            <Circle key={x} cx={x} cy={16} r={7} fill={colors.onHero} />
          ))}
          <Circle cx={280} cy={102} r={9} fill={colors.heroAccent} />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
});

export default LadderIllustration;
