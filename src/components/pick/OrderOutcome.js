import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../config/layout";
import { formatOrdinal } from "../../domain/text";
import AppText from "../common/AppText";
import ColorBadge from "../common/ColorBadge";
import SurfaceCard from "../common/SurfaceCard";
import ColumnList from "./ColumnList";

const MAX_LARGE_ROW_COUNT = 12;

const ROW_SIZES = {
  large: { badgeSize: 32, textVariant: "subtitle", rowGap: SPACING.sm },
  small: { badgeSize: 27, textVariant: "bodyStrong", rowGap: SPACING.xs },
};

const BADGE_COLUMN_WIDTH = 56;
const CHARACTER_WIDTH = 8;
const COLUMN_LENGTH = { min: 12, max: 34 };

/** Fits the longest name on one line, or a very long one on two. */
const getMinColumnWidth = (names) => {
  const nameLength = Math.max(
    COLUMN_LENGTH.min,
    ...names.map((name) => name.length),
  );
  return (
    BADGE_COLUMN_WIDTH +
    CHARACTER_WIDTH * Math.min(nameLength, COLUMN_LENGTH.max)
  );
};

/** A numbered list of names. */
const OrderOutcome = ({ items, totalCount, width }) => {
  const isShortList = totalCount <= MAX_LARGE_ROW_COUNT;
  const { badgeSize, textVariant, rowGap } = isShortList
    ? ROW_SIZES.large
    : ROW_SIZES.small;
  return (
    <SurfaceCard style={styles.card}>
      <ColumnList
        width={width}
        minColumnWidth={getMinColumnWidth(items)}
        rowGap={rowGap}
      >
        {items.map((name, index) => (
          <View
            key={index}
            accessible
            aria-label={`${formatOrdinal(index + 1)}: ${name}`}
            style={styles.row}
          >
            <ColorBadge
              text={index + 1}
              colorIndex={isShortList ? index : 0}
              size={badgeSize}
              borderRadius={RADIUS.small}
            />
            <AppText
              testID="pick-item"
              variant={textVariant}
              align="left"
              style={styles.name}
            >
              {name}
            </AppText>
          </View>
        ))}
      </ColumnList>
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 0, borderRadius: RADIUS.button },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm + 2 },
  name: { flex: 1 },
});

export default OrderOutcome;
