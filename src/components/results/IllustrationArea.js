import { Pressable, StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useLayoutSize } from "../../hooks/useLayoutSize";

/**
 * Takes the hero's spare height and centers `renderContent({ width, height })` in
 * it. With `onPress` it is a button named `label`, and otherwise an image. Until
 * it is measured it assumes its size on a share card, which may be captured by then.
 */
const IllustrationArea = ({
  label,
  cardWidth,
  minHeight,
  maxHeight,
  renderContent,
  onPress,
}) => {
  const [size, handleLayout] = useLayoutSize();
  return (
    <Pressable
      role={onPress ? "button" : "img"}
      aria-label={label}
      onPress={onPress}
      onLayout={handleLayout}
      style={[styles.area, { minHeight, maxHeight }]}
    >
      <View style={styles.content}>
        {renderContent(
          size ?? { width: cardWidth - 2 * SPACING.lg, height: minHeight },
        )}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  content: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default IllustrationArea;
