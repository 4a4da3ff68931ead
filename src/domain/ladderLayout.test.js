import { getLadderLayout } from "./ladderLayout";

/** The board's width on a 360 pt phone. */
const WIDTH = 312;

describe("getLadderLayout", () => {
  it.each([2, 6, 7, 12])("keeps %i columns inside the board", (columnCount) => {
    const { columns, slotWidth } = getLadderLayout(columnCount, WIDTH, 400);

    const overflowingColumns = columns.filter(
      ({ slotLeft }) => slotLeft < -0.01 || slotLeft + slotWidth > WIDTH + 0.01,
    );

    expect(overflowingColumns).toEqual([]);
  });

  it.each([
    [6, false],
    [7, true],
    [12, true],
  ])("with %i columns sets isStaggered to %p", (columnCount, expected) => {
    expect(getLadderLayout(columnCount, WIDTH, 400).isStaggered).toBe(expected);
  });

  it("leaves a gap between staggered neighbors in one row", () => {
    const { columns, slotWidth } = getLadderLayout(12, WIDTH, 400);

    expect(columns[2].slotLeft - (columns[0].slotLeft + slotWidth)).toBeCloseTo(
      7,
    );
  });
});
