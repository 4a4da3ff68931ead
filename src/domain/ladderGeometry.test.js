import * as fc from "fast-check";
import { ladderArbitrary } from "../../dev/testing/ladderArbitrary";
import { PROPERTY_OPTIONS } from "../../dev/testing/seededBytes";
import { getPathGeometry } from "./ladderGeometry";
import { getLadderLayout } from "./ladderLayout";

const checkEveryBoard = (check) =>
  fc.assert(
    fc.property(
      ladderArbitrary,
      fc.integer({ min: 272, max: 552 }),
      fc.integer({ min: 272, max: 900 }),
      (ladder, width, height) => {
        const layout = getLadderLayout(ladder.players.length, width, height);
        const paths = ladder.players.map((_, index) =>
          getPathGeometry(layout, ladder.rungs, index),
        );
        check({ ladder, layout, paths });
      },
    ),
    PROPERTY_OPTIONS,
  );

describe("getPathGeometry", () => {
  it("ends each path at its listed prize", () => {
    checkEveryBoard(({ ladder, layout, paths }) => {
      const prizeColumns = ladder.mapping.map((index) => layout.columns[index]);

      expect(paths.map(({ points }) => points.at(-1))).toEqual(
        prizeColumns.map(({ x, lineBottom }) => ({ x, y: lineBottom })),
      );
    });
  });

  it("never moves up the board", () => {
    checkEveryBoard(({ paths }) => {
      const verticalSteps = paths.flatMap(({ points }) =>
        points.slice(1).map((point, index) => point.y - points[index].y),
      );

      expect(Math.min(...verticalSteps)).toBeGreaterThan(-1e-9);
    });
  });

  it("measures a path without rungs as the height of its line", () => {
    expect(getPathGeometry(getLadderLayout(2, 300, 400), [], 0)).toMatchObject({
      svgPath: "M75 60L75 360",
      length: 300,
    });
  });

  it("measures a crossing as its width less the two rounded corners", () => {
    const { length } = getPathGeometry(
      getLadderLayout(2, 300, 400),
      [{ col: 0, row: 4 }],
      0,
    );

    expect(length).toBeCloseTo(300 + 150 - 7, 0);
  });
});
