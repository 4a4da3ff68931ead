import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { DIE_COLORS } from "../../config/colors";
import AppText from "../common/AppText";
import { getDieShape, hasPips } from "./dieShapes";

/** Cells of a 3 by 3 grid, numbered by row, that hold a pip. */
const PIP_CELLS = {
  1: [4],
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 2, 3, 5, 6, 8],
};
const PIP_PITCH = 22;

const MAX_NUMERAL_SIZE = 32;
const DIGIT_WIDTH_EM = 0.6;

/** The pips or numeral over a DieBody. A null `value` shows a question mark. */
const DieFace = ({ sides, value, size }) => {
  if (hasPips(sides) && value !== null) {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        {PIP_CELLS[value].map((cell) => (
          <Circle
            key={cell}
            cx={28 + (cell % 3) * PIP_PITCH}
            cy={26 + Math.floor(cell / 3) * PIP_PITCH}
            r={8}
            fill={DIE_COLORS.ink}
          />
        ))}
      </Svg>
    );
  }

  const text = String(value ?? "?");
  const { numeralY, numeralWidth } = getDieShape(sides);
  const scale = size / 100;
  const fontSize =
    Math.min(MAX_NUMERAL_SIZE, numeralWidth / (text.length * DIGIT_WIDTH_EM)) *
    scale;
  const lineHeight = fontSize * 1.2;
  return (
    <AppText
      variant="title"
      align="center"
      allowFontScaling={false}
      style={[
        styles.numeral,
        value === null && styles.placeholder,
        { fontSize, lineHeight, top: numeralY * scale - lineHeight / 2 },
      ]}
    >
      {text}
    </AppText>
  );
};

const styles = StyleSheet.create({
  numeral: { position: "absolute", left: 0, right: 0, color: DIE_COLORS.ink },
  placeholder: { color: DIE_COLORS.edge },
});

export default DieFace;
