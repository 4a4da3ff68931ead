import { memo } from "react";
import Svg, { G, Path, Polygon, Rect } from "react-native-svg";
import { DIE_COLORS } from "../../config/colors";
import { getDieShape, hasPips } from "./dieShapes";

const CUBE_SIDE = { x: 7, width: 86, height: 84, rx: 20 };

const DieBody = ({ sides, size }) => {
  const { outline, face, edges } = getDieShape(sides);
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {hasPips(sides) ? (
        <G>
          <Rect {...CUBE_SIDE} y={16} fill={DIE_COLORS.shadow} />
          <Rect {...CUBE_SIDE} y={11} fill={DIE_COLORS.facet} />
          <Rect {...CUBE_SIDE} y={6} fill={DIE_COLORS.face} />
        </G>
      ) : (
        <G strokeLinejoin="round">
          <Polygon
            points={outline}
            transform="translate(0 4)"
            fill={DIE_COLORS.shadow}
          />
          <Polygon
            points={outline}
            fill={DIE_COLORS.facet}
            stroke={DIE_COLORS.facet}
            strokeWidth={2}
          />
          <Path d={edges} fill="none" stroke={DIE_COLORS.edge} />
          <Polygon
            points={face}
            fill={DIE_COLORS.face}
            stroke={DIE_COLORS.edge}
          />
        </G>
      )}
    </Svg>
  );
};

export default memo(DieBody);
