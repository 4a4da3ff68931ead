import ProBanner from "../src/components/pro/ProBanner";

/** An AdBanner service that fills, fails or delays. A `delayMs` of 0 uses no timer. */
export class FakeAd {
  #fails;
  #delayMs;

  constructor({ fails = false, delayMs = 0 } = {}) {
    this.#fails = fails;
    this.#delayMs = delayMs;
  }

  async load() {
    if (this.#delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.#delayMs));
    }
    if (this.#fails) {
      throw new Error("FakeAd is configured with fails: true");
    }
    return ProBanner;
  }
}
