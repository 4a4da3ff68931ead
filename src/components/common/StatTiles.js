import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import ControlLabel from "./ControlLabel";
import SurfaceCard from "./SurfaceCard";

/** A row of `{ label, value, flex }` tiles. `flex` is the relative width. */
const StatTiles = ({ stats }) => (
  <View style={styles.row}>
    {stats.map(({ label, value, flex = 1 }) => (
      <SurfaceCard
        key={label}
        accessible
        aria-label={`${label}: ${value}`}
        style={[styles.tile, { flex }]}
      >
        <ControlLabel variant="caption" tone="secondaryText">
          {label}
        </ControlLabel>
        <ControlLabel variant="heading">{value}</ControlLabel>
      </SurfaceCard>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: { gap: 0, paddingVertical: SPACING.sm, borderRadius: RADIUS.button },
});

export default StatTiles;
