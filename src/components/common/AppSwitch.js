import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSettings } from "../../context/SettingsContext";

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const SLIDE_MS = 140;

/** The visual part of a switch. The enclosing row carries the role and takes the press. */
const AppSwitch = ({ value }) => {
  const { colors } = useTheme();
  const duration = useSettings().isMotionReduced ? 0 : SLIDE_MS;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration }) },
    ],
  }));

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.primary : colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onPrimary : colors.onHero },
          slideStyle,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});

export default AppSwitch;
