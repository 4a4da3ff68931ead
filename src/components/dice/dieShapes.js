/**
 * Faceted die shapes in a 100 by 100 view box. `outline` and `face` are polygon
 * points, `edges` is path data, and the numeral is centered at `numeralY` with at
 * most `numeralWidth` to fill.
 */
const SHAPES_BY_SIDES = {
  4: {
    outline: "50,5 97,89 3,89",
    face: "50,23 82,80 18,80",
    edges: "M50 5L50 23M97 89L82 80M3 89L18 80",
    numeralY: 61,
    numeralWidth: 30,
  },
  8: {
    outline: "50,2 96,50 50,96 4,50",
    face: "50,2 80,66 20,66",
    edges: "M50 66L50 96",
    numeralY: 46,
    numeralWidth: 30,
  },
  10: {
    outline: "50,2 96,42 96,60 50,96 4,60 4,42",
    face: "50,2 78,58 50,77 22,58",
    edges: "M78 58L96 60M22 58L4 60M50 77L50 96",
    numeralY: 50,
    numeralWidth: 34,
  },
  12: {
    outline: "50,2 78,11 95,34 95,64 78,87 50,96 22,87 5,64 5,34 22,11",
    face: "50,17 80,39 69,75 31,75 20,39",
    edges: "M50 2L50 17M95 34L80 39M78 87L69 75M22 87L31 75M5 34L20 39",
    numeralY: 50,
    numeralWidth: 40,
  },
  20: {
    outline: "50,2 92,25 92,73 50,96 8,73 8,25",
    face: "50,14 84,72 16,72",
    edges:
      "M50 2L50 14M8 25L50 14L92 25L84 72L50 96L16 72ZM92 73L84 72M8 73L16 72",
    numeralY: 56,
    numeralWidth: 35,
  },
  100: {
    outline:
      "50,2 68,6 83,16 93,31 97,49 93,67 83,82 68,92 50,96 32,92 17,82 7,67 3,49 7,31 17,16 32,6",
    face: "63,17 82,36 82,62 63,81 37,81 18,62 18,36 37,17",
    edges:
      "M50 2L63 17L83 16L82 36L97 49L82 62L83 82L63 81L50 96L37 81L17 82L18 62L3 49L18 36L17 16L37 17Z",
    numeralY: 49,
    numeralWidth: 52,
  },
};

const CUSTOM_SHAPE = {
  outline: "24,7 76,7 97,28 97,70 76,91 24,91 3,70 3,28",
  face: "29,19 71,19 86,34 86,64 71,79 29,79 14,64 14,34",
  edges:
    "M24 7L29 19M76 7L71 19M97 28L86 34M97 70L86 64M76 91L71 79M24 91L29 79M3 70L14 64M3 28L14 34",
  numeralY: 49,
  numeralWidth: 64,
};

/** The d6 is a rounded cube with pips, so it has a numeral position only. */
const CUBE_SHAPE = { numeralY: 48, numeralWidth: 60 };

export const hasPips = (sides) => sides === 6;

export const getDieShape = (sides) =>
  hasPips(sides) ? CUBE_SHAPE : (SHAPES_BY_SIDES[sides] ?? CUSTOM_SHAPE);
