import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import { formatList } from "../../domain/text";
import AppText from "../common/AppText";
import ColorBadge from "../common/ColorBadge";
import SurfaceCard from "../common/SurfaceCard";
import ColumnList from "./ColumnList";

const TeamsOutcome = ({ items, width }) => (
  <ColumnList width={width} minColumnWidth={220} rowGap={SPACING.sm}>
    {items.map((team, index) => (
      <SurfaceCard key={index} accessible style={styles.card}>
        <ColorBadge
          text={index + 1}
          colorIndex={index}
          size={40}
          borderRadius={RADIUS.input}
        />
        <View style={styles.text}>
          <AppText
            variant="caption"
            tone="secondaryText"
          >{`Team ${index + 1}`}</AppText>
          <AppText testID="pick-item" variant="subtitle" align="left">
            {formatList(team)}
          </AppText>
        </View>
      </SurfaceCard>
    ))}
  </ColumnList>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingVertical: 10,
    borderWidth: 0,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
});

export default TeamsOutcome;
