import { tracePath } from "./ladder";

const MAX_CORNER_RADIUS = 9;
const CORNER_SEGMENT_COUNT = 4;
/** Two paths cross every rung. Each takes its own lane, so their colors never overlap. */
const LANE_OFFSET = 1.25;

/** Points along a quadratic curve from `start` to `end` that rounds `corner`. */
const sampleCorner = (start, corner, end) =>
  Array.from({ length: CORNER_SEGMENT_COUNT + 1 }, (_, index) => {
    const t = index / CORNER_SEGMENT_COUNT;
    const interpolateAxis = (axis) =>
      (1 - t) ** 2 * start[axis] +
      2 * t * (1 - t) * corner[axis] +
      t ** 2 * end[axis];
    return { x: interpolateAxis("x"), y: interpolateAxis("y") };
  });

const getCrossingPoints = (
  { columns, rowYs, rowPitch },
  { row, fromColumn, toColumn },
) => {
  const direction = toColumn - fromColumn;
  const radius = Math.min(MAX_CORNER_RADIUS, rowPitch / 2 - 2 * LANE_OFFSET);
  const fromX = columns[fromColumn].x;
  const toX = columns[toColumn].x;
  const y = rowYs[row] - direction * LANE_OFFSET;
  return [
    ...sampleCorner(
      { x: fromX, y: y - radius },
      { x: fromX, y },
      { x: fromX + direction * radius, y },
    ),
    ...sampleCorner(
      { x: toX - direction * radius, y },
      { x: toX, y },
      { x: toX, y: y + radius },
    ),
  ];
};

const roundCoordinate = (value) => Math.round(value * 100) / 100;

const formatPolyline = (points) =>
  `M${points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join("L")}`;

/**
 * The path of the player at `startColumn` as a polyline with rounded corners.
 * `distances[i]` is the path length up to `points[i]`; native SVG cannot measure it.
 */
export const getPathGeometry = (layout, rungs, startColumn) => {
  const { crossings, endColumn } = tracePath(rungs, startColumn);
  const points = [
    {
      x: layout.columns[startColumn].x,
      y: layout.columns[startColumn].lineTop,
    },
    ...crossings.flatMap((crossing) => getCrossingPoints(layout, crossing)),
    { x: layout.columns[endColumn].x, y: layout.columns[endColumn].lineBottom },
  ];

  const distances = [0];
  for (let index = 1; index < points.length; index += 1) {
    const [previous, current] = [points[index - 1], points[index]];
    distances.push(
      distances[index - 1] +
        Math.hypot(current.x - previous.x, current.y - previous.y),
    );
  }

  return {
    svgPath: formatPolyline(points),
    points,
    distances,
    length: distances.at(-1),
  };
};

/** SVG path data for the ladder's uprights and rungs. */
export const getGridPath = ({ columns, rowYs }, rungs) =>
  [
    ...columns.map(({ x, lineTop, lineBottom }) => [
      { x, y: lineTop },
      { x, y: lineBottom },
    ]),
    ...rungs.map(({ col, row }) => [
      { x: columns[col].x, y: rowYs[row] },
      { x: columns[col + 1].x, y: rowYs[row] },
    ]),
  ]
    .map(formatPolyline)
    .join("");
