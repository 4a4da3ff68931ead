import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../../config/layout";
import AppText from "./AppText";

/** An initial or a number on the player or team color for `colorIndex`. */
const ColorBadge = ({
  text,
  colorIndex,
  size = 28,
  borderRadius = RADIUS.hero,
}) => {
  const { colors } = useTheme();
  const backgroundColor = colors.players[colorIndex % colors.players.length];
  const fontSize = Math.max(12, Math.round(size * 0.42));

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <AppText
        variant="label"
        tone="onPlayer"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});

export default ColorBadge;
