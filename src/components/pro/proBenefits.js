import { MAX_DIE_SIDES, MIN_DIE_SIDES, TIER_LIMITS } from "../../config/limits";
import { formatInteger } from "../../domain/text";

const { free, pro } = TIER_LIMITS;

export const PRO_BENEFITS = [
  {
    icon: "ladder",
    title: `${pro.maxLadderPlayers} ladder players`,
    description: `${free.maxLadderPlayers} on the free tier`,
  },
  {
    icon: "dice-multiple",
    title: `${pro.maxDiceCount} dice at once`,
    description: `${free.maxDiceCount} on the free tier`,
  },
  {
    icon: "tune-variant",
    title: "Custom dice",
    description: `From ${MIN_DIE_SIDES} to ${formatInteger(MAX_DIE_SIDES)} sides`,
  },
  {
    icon: "bookmark-outline",
    title: "Saved setups",
    description: "Your classes and groups in one tap",
  },
  { icon: "cancel", title: "No banner", description: "Removed permanently" },
];
