import { memo, useId } from "react";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import { COIN_COLORS, DIE_COLORS } from "../../config/colors";

/** A crown for heads and a star for tails, in a 100 by 100 view box. */
const EMBLEM_PATHS = {
  H: "M34 36L43 43L50 31L57 43L66 36L62 55H38ZM38.5 60H61.5V62H38.5Z",
  T: "M50 27L55.5 40L69 41L59 50L62 63.5L50 56.5L38 63.5L41 50L31 41L44.5 40Z",
};

const CoinFace = ({ face, size }) => {
  const gradientId = useId();
  const { highlight, base, rim, ink } = COIN_COLORS[face];

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={highlight} />
          <Stop offset="1" stopColor={base} />
        </LinearGradient>
      </Defs>
      <Circle cx={50} cy={55} r={44} fill={DIE_COLORS.shadow} />
      <Circle cx={50} cy={51} r={45} fill={rim} />
      <Circle cx={50} cy={47} r={45} fill={`url(#${gradientId})`} />
      <Circle
        cx={50}
        cy={47}
        r={42.5}
        fill="none"
        stroke={highlight}
        strokeOpacity={0.7}
      />
      <Circle
        cx={50}
        cy={47}
        r={36}
        fill="none"
        stroke={rim}
        strokeOpacity={0.7}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeDasharray={[0.1, 3.67]}
      />
      <Path
        d={EMBLEM_PATHS[face]}
        fill={ink}
        stroke={ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default memo(CoinFace);
