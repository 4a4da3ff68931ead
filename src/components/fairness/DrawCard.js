import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACING } from "../../config/layout";
import { getRejectionLimit } from "../../domain/random";
import { formatInteger } from "../../domain/text";
import AppIcon from "../common/AppIcon";
import AppText from "../common/AppText";
import ControlLabel from "../common/ControlLabel";
import SurfaceCard from "../common/SurfaceCard";

/** One entry of `explainDraws`: the bytes, any rejected values, and the arithmetic. */
const DrawCard = ({ explanation }) => {
  const { colors } = useTheme();
  const { draw, title, outcome, arithmetic } = explanation;
  const { rangeSize, bytesHex, rejected } = draw;

  return (
    <SurfaceCard accessible testID="draw-card" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="secondaryText">
          {`Range ${formatInteger(rangeSize)} · ${rejected.length || "none"} rejected`}
        </AppText>
      </View>
      {rejected.map((value, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="warning"
          style={[
            styles.rejection,
            { backgroundColor: colors.warningContainer },
          ]}
        >
          {`Rejected ${formatInteger(value)}: it reached the limit of ${formatInteger(getRejectionLimit(rangeSize))}, so new bytes were read.`}
        </AppText>
      ))}
      <View style={styles.row}>
        <View testID="draw-bytes" style={styles.group}>
          {bytesHex.match(/../g).map((byteHex, index) => (
            <View
              key={index}
              style={[
                styles.tile,
                { backgroundColor: colors.primaryContainer },
              ]}
            >
              <ControlLabel tone="primary" style={styles.hex}>
                {byteHex}
              </ControlLabel>
            </View>
          ))}
        </View>
        <View style={styles.group}>
          <AppIcon name="arrow-right" size={18} tone="secondaryText" />
          <View style={[styles.tile, { backgroundColor: colors.primary }]}>
            <ControlLabel variant="subtitle" tone="onPrimary">
              {outcome}
            </ControlLabel>
          </View>
        </View>
      </View>
      <AppText variant="caption" tone="secondaryText">
        {arithmetic}
      </AppText>
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
    rowGap: 6,
  },
  group: { flexDirection: "row", alignItems: "center", gap: 5 },
  tile: {
    minWidth: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
  },
  hex: { fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace" },
  rejection: {
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
    overflow: "hidden",
  },
});

export default memo(DrawCard);
