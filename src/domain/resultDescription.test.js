import { STORED_RESULTS } from "../../dev/testing/storedResults";
import { describeResult } from "./resultDescription";

const removeDirectionMarks = (text) => text.replace(/\u200E/g, "");

describe("describeResult", () => {
  it.each([
    ["dice", "Total 9", "3d6 · 3, 5, 1"],
    ["coin", "Tails", "Coin · Tails ×1"],
    ["number", "1, 7", "Number · −2 to 7"],
    ["names", "Maya, Jun", "Names · 1 left"],
    ["teams", "2 teams", "Teams · 3 names"],
    ["order", "Priya goes first", "Order · 3 names"],
    ["ladder", "Maya → Dishes, Leo → Cook, Priya → Shop", "Ladder · 3 players"],
  ])("describes a %s result", (tool, expectedTitle, expectedSubtitle) => {
    const { title, subtitle } = describeResult(STORED_RESULTS[tool]);

    expect([removeDirectionMarks(title), subtitle]).toEqual([
      expectedTitle,
      expectedSubtitle,
    ]);
  });
});
