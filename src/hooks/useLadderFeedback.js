import { useEffect, useEffectEvent, useRef } from "react";
import { useServices } from "../context/ServicesContext";
import { describeAssignment, listAssignments } from "../domain/ladder";
import { useResultFeedback } from "./useResultFeedback";

/** Announces each reveal once. Auto-speak starts with the last one. */
export const useLadderFeedback = (result, { mode, revealedPlayers }) => {
  const { announcer } = useServices();
  const { presentStep, presentResult } = useResultFeedback();
  const presentedCountRef = useRef(0);

  const presentNewReveals = useEffectEvent(() => {
    const assignments = listAssignments(result.payload);
    const announcement = revealedPlayers
      .slice(presentedCountRef.current)
      .map((playerIndex) => describeAssignment(assignments[playerIndex]))
      .join(". ");
    presentedCountRef.current = revealedPlayers.length;
    if (revealedPlayers.length === assignments.length) {
      presentResult(result, announcement);
    } else {
      presentStep(announcement);
    }
  });

  useEffect(() => {
    presentedCountRef.current = 0;
    if (mode === "tap") {
      announcer.announceMessage(
        "The ladder is ready. Choose a player to reveal.",
      );
    }
  }, [result, mode, announcer]);

  const revealedCount = revealedPlayers.length;
  useEffect(() => {
    if (revealedCount > presentedCountRef.current) {
      presentNewReveals();
    }
  }, [result, revealedCount]);
};
