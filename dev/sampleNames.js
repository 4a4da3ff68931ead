const GIVEN_NAMES =
  "Maya Leo Priya Jun Sofia Omar Nora Kai Elif Theo Ana Ben".split(" ");
const FAMILY_INITIALS = "ABCDEFGHJKLMNOPRS";

/** Up to 216 distinct names; the first 12 are single words. */
export const createSampleNames = (count) =>
  Array.from({ length: count }, (_, index) => {
    const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
    const initial = FAMILY_INITIALS[Math.floor(index / GIVEN_NAMES.length) - 1];
    return initial ? `${givenName} ${initial}` : givenName;
  });
