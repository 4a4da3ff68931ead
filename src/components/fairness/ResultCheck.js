import { useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SPACING } from "../../config/layout";
import { explainDraws } from "../../domain/drawExplanation";
import { UINT32_VALUE_COUNT } from "../../domain/random";
import { verifyResult } from "../../domain/replay";
import { formatInteger } from "../../domain/text";
import DrawCard from "./DrawCard";
import NoteCard from "../common/NoteCard";
import VerdictCard from "./VerdictCard";

const MISMATCH_VERDICT = {
  severity: "error",
  title: "This result doesn't match",
  description:
    "Its saved draws don't lead to the saved result. The record may have been changed or damaged.",
};

const NO_DRAWS_VERDICT = {
  severity: "success",
  title: "Nothing was left to chance",
  description:
    "One name has only one possible order, so no random draws were needed.",
};

const getVerdict = (isVerified, drawCount) => {
  if (!isVerified) {
    return MISMATCH_VERDICT;
  }
  if (drawCount === 0) {
    return NO_DRAWS_VERDICT;
  }
  return {
    severity: "success",
    title: "This result checks out",
    description: `Replaying its ${drawCount === 1 ? "saved draw" : `${drawCount} saved draws`} gives the same result.`,
  };
};

const describeRejectionSampling = (rangeSize) => {
  const leftoverCount = UINT32_VALUE_COUNT % rangeSize;
  const opening = `Four bytes make ${formatInteger(UINT32_VALUE_COUNT)} values.`;
  return leftoverCount === 0
    ? `${opening} They split evenly over a range of ${formatInteger(rangeSize)}. When a range leaves some over, we throw those away and draw again, so no outcome gets an extra chance.`
    : `${opening} Sharing them among ${formatInteger(rangeSize)} outcomes leaves ${formatInteger(leftoverCount)} over. We throw any leftover away and draw again, so no outcome gets an extra chance.`;
};

const renderDraw = ({ item }) => <DrawCard explanation={item} />;
const getDrawKey = ({ draw }) => draw.id;

/** The replay check of one result, followed by each of its draws. */
const ResultCheck = ({ result }) => {
  const isVerified = useMemo(() => verifyResult(result), [result]);
  const explanations = useMemo(
    () => explainDraws(result, isVerified),
    [result, isVerified],
  );
  const [firstDraw] = result.draws;

  return (
    <FlatList
      data={explanations}
      renderItem={renderDraw}
      keyExtractor={getDrawKey}
      initialNumToRender={6}
      windowSize={9}
      contentContainerStyle={[CONTENT_COLUMN, styles.stack]}
      ListHeaderComponent={
        <View style={styles.stack}>
          <VerdictCard {...getVerdict(isVerified, result.draws.length)} />
          {result.tool === "ladder" && (
            <NoteCard
              title="Why are the prizes shuffled?"
              text="Rungs alone aren't fair: a path tends to end near where it started. So after drawing the rungs we shuffle the prizes, which gives every player exactly the same chance at each one."
            />
          )}
        </View>
      }
      ListFooterComponent={
        firstDraw && (
          <View style={styles.stack}>
            <NoteCard
              title="Why would a value be rejected?"
              text={describeRejectionSampling(firstDraw.rangeSize)}
            />
            <NoteCard
              title="What does this check show?"
              text="Whether this result follows from these bytes. It can't show how random the bytes were, or how many tries came before. Test the odds and History help with those."
            />
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});

export default ResultCheck;
