/** Display name and MaterialCommunityIcons glyph of each `Result.tool` value. */
export const TOOL_DISPLAY = {
  dice: { label: "Dice", icon: "dice-5" },
  coin: { label: "Coin", icon: "circle-double" },
  number: { label: "Number", icon: "numeric" },
  names: { label: "Names", icon: "account-star" },
  teams: { label: "Teams", icon: "account-group" },
  order: { label: "Order", icon: "format-list-numbered" },
  ladder: { label: "Ladder", icon: "ladder" },
};
