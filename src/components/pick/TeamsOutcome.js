import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import { formatList, NO_BREAK_SPACE } from "../../domain/text";
import AppText from "../common/AppText";
import ColorBadge from "../common/ColorBadge";
import SurfaceCard from "../common/SurfaceCard";
import ColumnList from "./ColumnList";

/** A longer name may be wider than the card, and has to wrap at its spaces. */
const MAX_UNWRAPPED_NAME_LENGTH = 18;

const preventWrapping = (name) =>
  name.length <= MAX_UNWRAPPED_NAME_LENGTH
    ? name.replace(/ /g, NO_BREAK_SPACE)
    : name;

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
            {formatList(team.map(preventWrapping))}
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
