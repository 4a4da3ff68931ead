export const NO_BREAK_SPACE = "\u00A0";

/** "1 name", "3 names". */
export const formatCount = (count, noun) =>
  `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;

/** Groups thousands with commas and uses the typographic minus sign: "−1,000". */
export const formatInteger = (value) =>
  String(value)
    .replace(/\B(?=(\d{3})+$)/g, ",")
    .replace("-", "−");

/** Joins with commas, or with semicolons if an item holds a comma ("Okafor, Ada"). */
export const formatList = (items) =>
  items.join(items.some((item) => item.includes(",")) ? "; " : ", ");

const ORDINAL_SUFFIXES = { 1: "st", 2: "nd", 3: "rd" };

/** "1st", "12th", "23rd". */
export const formatOrdinal = (value) => {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th");
  return `${value}${suffix}`;
};

// Hermes has no Intl.Segmenter. This matches a flag, or a code point with its
// combining marks, skin tones, tag characters and zero-width-joined parts.
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*)/u;

/** The first user-perceived character of `name`, in upper case. */
export const getInitial = (name) =>
  (FIRST_GRAPHEME.exec(name)?.[0] ?? "").toUpperCase();
