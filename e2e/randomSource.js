/**
 * Before `openScenario`: makes every buffer of random bytes start with `values`,
 * each a big-endian uint32.
 */
export const forceRandomValues = (page, values) =>
  page.addInitScript((forcedValues) => {
    const getRandomValues = crypto.getRandomValues.bind(crypto);
    crypto.getRandomValues = (bytes) => {
      const view = new DataView(getRandomValues(bytes).buffer);
      forcedValues.forEach((value, index) => view.setUint32(4 * index, value));
      return bytes;
    };
  }, values);

/** Before `openScenario`: makes the random source throw. */
export const breakRandomSource = (page) =>
  page.addInitScript(() => {
    crypto.getRandomValues = () => {
      throw new Error("getRandomValues is disabled by the test");
    };
  });
