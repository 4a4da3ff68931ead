import { StyleSheet, View } from "react-native";
import { DIE_COLORS } from "../../config/colors";
import AppIcon from "../common/AppIcon";
import DieBody from "./DieBody";
import DieFace from "./DieFace";

/** A die that does not count toward the total is dimmed and marked with a cross. */
const RestingDie = ({ sides, size, value, isDropped }) => (
  <View
    testID="die"
    aria-label={`${value ?? "Not rolled"}${isDropped ? ", not counted" : ""}`}
  >
    <View
      needsOffscreenAlphaCompositing={isDropped}
      style={isDropped && styles.dropped}
    >
      <DieBody sides={sides} size={size} />
      <DieFace sides={sides} size={size} value={value} />
    </View>
    {isDropped && (
      <View style={styles.droppedMark}>
        <AppIcon
          name="close-thick"
          size={Math.max(10, size * 0.16)}
          tone="onHero"
        />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  dropped: { opacity: 0.5 },
  droppedMark: {
    position: "absolute",
    top: "4%",
    right: "4%",
    padding: 3,
    borderRadius: 20,
    backgroundColor: DIE_COLORS.ink,
  },
});

export default RestingDie;
