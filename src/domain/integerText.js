import { normalizeName } from "./nameList";
import { formatInteger } from "./text";

const MAX_TEXT_LENGTH = 40;

const DASHES = /[\u2010-\u2015\u2212]/g;
/** Both Arabic-Indic digit blocks start at a multiple of 16. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
/** A sign, then plain digits or groups of three with one kind of separator. */
const INTEGER = /^([+-]?) ?(\d+|[1-9]\d{0,2}([, '’])\d{3}(?:\3\d{3})*)$/;
const DECIMAL = /^[+-]? ?[\d,. ]*[.,]\d*$/;

const normalizeNumberText = (text) =>
  normalizeName(text)
    .replace(/[\uFF0B-\uFF19]/g, (fullWidthCharacter) =>
      fullWidthCharacter.normalize("NFKC"),
    )
    .replace(DASHES, "-")
    .replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/**
 * Reads an integer in [min, max] as people type it: "1,000", "1 000", "−5".
 * Returns `{ value }`, or `{ error }` with a user-facing message. "1.000" is
 * ambiguous and is refused.
 */
export const parseInteger = (text, { min, max }) => {
  const rangeError = {
    error: `Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}.`,
  };
  if (text.length > MAX_TEXT_LENGTH) {
    return rangeError;
  }
  const normalizedText = normalizeNumberText(text);
  const match = INTEGER.exec(normalizedText);
  if (match) {
    const [, sign, digits] = match;
    // Adding 0 turns -0 into 0.
    const value = Number(sign + digits.replace(/\D/g, "")) + 0;
    return value >= min && value <= max ? { value } : rangeError;
  }
  if (DECIMAL.test(normalizedText)) {
    return {
      error: "Enter a whole number, with no decimal point or decimal comma.",
    };
  }
  return /[^\d +-]/.test(normalizedText)
    ? { error: "Use digits only, with no letters or symbols." }
    : rangeError;
};
