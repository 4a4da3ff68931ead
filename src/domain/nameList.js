import { MAX_NAME_LENGTH } from "../config/limits";
import { formatCount, formatInteger } from "./text";

/** In UTF-16 units: twice the longest legal list. Longer text is refused unparsed. */
const MAX_TEXT_LENGTH = 50_000;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_SEPARATOR = /[,;\t\u060C\u3001\uFF0C\uFF1B]/;

// Control characters other than whitespace, the soft hyphen, zero-width spaces,
// directional marks and the byte-order mark. Zero-width joiners are kept:
// emoji and several scripts need them.
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

const JOINERS_ONLY = /^[ \u200C\u200D]+$/;

/** Removes invisible characters, collapses whitespace and composes accents. */
export const normalizeName = (text) =>
  text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(JOINERS_ONLY, "")
    .normalize("NFC");

/** Equal for names that differ only in case or Unicode composition. */
export const getNameKey = (name) => name.normalize("NFC").toLowerCase();

/** A code point takes at most two UTF-16 units, so a long paste is not iterated. */
export const isNameTooLong = (name) =>
  name.length > 2 * MAX_NAME_LENGTH || [...name].length > MAX_NAME_LENGTH;

const splitLines = (text) => text.split(LINE_BREAK).map(normalizeName);

/** One name for each non-blank line. Limits are checked by `inspectNameList`. */
export const parseNameList = (text) => splitLines(text).filter(Boolean);

/** The names of a single line that holds commas, semicolons or tabs. */
export const splitInlineList = (text) =>
  text.split(INLINE_SEPARATOR).map(normalizeName).filter(Boolean);

/** The indexes of entries that repeat an earlier entry. */
const findDuplicateIndexes = (names) => {
  const seenKeys = new Set();
  const duplicateIndexes = [];
  names.map(getNameKey).forEach((key, index) => {
    if (seenKeys.has(key)) {
      duplicateIndexes.push(index);
    }
    seenKeys.add(key);
  });
  return duplicateIndexes;
};

export const removeDuplicates = (names) => {
  const duplicateIndexes = new Set(findDuplicateIndexes(names));
  return names.filter((_, index) => !duplicateIndexes.has(index));
};

/** A user-facing sentence about the repeated entries of `names`, or null. */
export const describeDuplicates = (names) => {
  const [firstName, ...otherNames] = removeDuplicates(
    findDuplicateIndexes(names).map((index) => names[index]),
  );
  if (firstName === undefined) {
    return null;
  }
  return otherNames.length === 0
    ? `“${firstName}” is listed more than once.`
    : `“${firstName}” and ${formatCount(otherNames.length, "other")} are listed more than once.`;
};

const findLimitError = (text, nameCount, { maxCount, noun }) => {
  if (nameCount > maxCount) {
    return `That is ${formatCount(nameCount, noun)} and the limit is ${maxCount}. Remove ${formatInteger(nameCount - maxCount)}.`;
  }
  const longLineIndex = splitLines(text).findIndex(isNameTooLong);
  return longLineIndex === -1
    ? null
    : `Line ${longLineIndex + 1} is over ${MAX_NAME_LENGTH} characters. Shorten it.`;
};

/**
 * Parses editor text and checks it against `limits` (`{ maxCount, noun }`).
 * `error` is a user-facing message or null. `canSplit` is true when the text is
 * one line that may be a separated list.
 */
export const inspectNameList = (text, limits) => {
  if (text.length > MAX_TEXT_LENGTH) {
    return {
      names: [],
      canSplit: false,
      error: `That text is too long. A list holds up to ${formatCount(limits.maxCount, limits.noun)} of ${MAX_NAME_LENGTH} characters each.`,
    };
  }
  const names = parseNameList(text);
  return {
    names,
    canSplit: names.length === 1 && splitInlineList(text).length > 1,
    error: findLimitError(text, names.length, limits),
  };
};
