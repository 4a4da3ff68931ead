import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { formatRange } from "../../domain/numbers";
import { formatCount } from "../../domain/text";
import AppChip from "../common/AppChip";
import PopIn from "../common/PopIn";
import ResultHero from "../results/ResultHero";
import DrawingIndicator from "./DrawingIndicator";
import NamesOutcome from "./NamesOutcome";
import NumberOutcome from "./NumberOutcome";
import OrderOutcome from "./OrderOutcome";
import TeamsOutcome from "./TeamsOutcome";

/** `previewCount` is how many items the Pick tab shows before "Show all". */
const MODES = {
  number: {
    Outcome: NumberOutcome,
    itemsField: "values",
    previewCount: 20,
    getCaption: formatRange,
  },
  names: {
    Outcome: NamesOutcome,
    itemsField: "picked",
    previewCount: 10,
    getCaption: ({ entrantCount, remainingCount }) =>
      `From ${formatCount(entrantCount, "name")}${remainingCount === undefined ? "" : `, ${remainingCount} left`}`,
  },
  teams: {
    Outcome: TeamsOutcome,
    itemsField: "teams",
    previewCount: 8,
    getCaption: ({ teams }) =>
      `${teams.flat().length} names · ${teams.length} teams`,
  },
  order: {
    Outcome: OrderOutcome,
    itemsField: "picked",
    previewCount: 10,
    getCaption: ({ picked }) =>
      `Order of ${formatCount(picked.length, "name")}`,
  },
};

/**
 * The result of any Pick mode. The Pick tab also passes `drawNumber`; there a long
 * result starts collapsed, so that the controls below it stay within reach.
 */
const PickResultView = ({
  result,
  width,
  drawNumber,
  isAnimating = false,
  isShareCard = false,
}) => {
  const [expandedResultId, setExpandedResultId] = useState(null);
  const { Outcome, itemsField, previewCount, getCaption } = MODES[result.tool];
  const items = result.payload[itemsField];
  const isOnTab = drawNumber !== undefined;
  const isCollapsed =
    isOnTab && items.length > previewCount && expandedResultId !== result.id;
  const caption = getCaption(result.payload);

  return (
    <ResultHero
      caption={isOnTab ? `${caption} · Draw ${drawNumber}` : caption}
      revealedResult={isAnimating ? null : result}
      isShareCard={isShareCard}
    >
      {/* The hidden outcome holds the card at its final height during the animation. */}
      <View aria-hidden={isAnimating} style={isAnimating && styles.hidden}>
        <PopIn
          runKey={isOnTab && !isAnimating ? result.id : null}
          style={styles.outcome}
        >
          <Outcome
            items={isCollapsed ? items.slice(0, previewCount) : items}
            totalCount={items.length}
            width={width - 2 * SPACING.lg}
          />
          {isCollapsed && (
            <AppChip
              variant="hero"
              icon="chevron-down"
              label={`Show all ${items.length}`}
              onPress={() => setExpandedResultId(result.id)}
            />
          )}
        </PopIn>
      </View>
      {isAnimating && <DrawingIndicator drawId={result.id} />}
    </ResultHero>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
  outcome: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});

export default memo(PickResultView);
