/** Display name, MaterialCommunityIcons glyph and tab route of each `Result.tool` value. */
export const TOOL_DISPLAY = {
  dice: { label: "Dice", icon: "dice-5", tabName: "Dice" },
  coin: { label: "Coin", icon: "circle-double", tabName: "Coin" },
  number: { label: "Number", icon: "numeric", tabName: "Pick" },
  names: { label: "Names", icon: "account-star", tabName: "Pick" },
  teams: { label: "Teams", icon: "account-group", tabName: "Pick" },
  order: { label: "Order", icon: "format-list-numbered", tabName: "Pick" },
  ladder: { label: "Ladder", icon: "ladder", tabName: "Ladder" },
};
