const LISTED_PRODUCT_ID = "fairfall_pro";

/** Returns a native Purchase that is paid and not yet acknowledged. */
export const createPurchase = (overrides) => ({
  token: "token-1",
  state: "purchased",
  isAcknowledged: false,
  ...overrides,
});

/** An in-memory implementation of the store functions of modules/fairfall-store. */
export class FakeNativeStore {
  #listeners = new Set();

  /** `newPurchaseState` is the state of the purchase that a "completed" request creates. */
  constructor({
    purchases = [],
    price = "$3.99",
    isOffline = false,
    purchaseOutcome = "completed",
    newPurchaseState = "purchased",
    syncOutcome = "completed",
    requiresSync = false,
  } = {}) {
    Object.assign(this, {
      purchases,
      price,
      isOffline,
      purchaseOutcome,
      newPurchaseState,
      syncOutcome,
      requiresSync,
    });
  }

  /** Replaces the account's purchases from outside the app and emits the event. */
  updatePurchases(purchases) {
    this.purchases = purchases;
    this.#listeners.forEach((listener) => listener({}));
  }

  async getPrice(productId) {
    this.assertOnline();
    return productId === LISTED_PRODUCT_ID ? this.price : null;
  }

  async getPurchases(productId) {
    return productId === LISTED_PRODUCT_ID && !this.requiresSync
      ? this.purchases
      : [];
  }

  async requestPurchase(productId) {
    this.assertOnline();
    if (productId !== LISTED_PRODUCT_ID) {
      return { outcome: "refused" };
    }
    if (this.purchases.length > 0) {
      this.requiresSync = false;
      return { outcome: "alreadyOwned" };
    }
    if (this.purchaseOutcome !== "completed") {
      return { outcome: this.purchaseOutcome };
    }
    this.purchases = [createPurchase({ state: this.newPurchaseState })];
    return { outcome: "completed", purchases: this.purchases };
  }

  async acknowledgePurchase(token) {
    this.assertOnline();
    this.purchases = this.purchases.map((purchase) =>
      purchase.token === token
        ? { ...purchase, isAcknowledged: true }
        : purchase,
    );
  }

  async syncPurchases() {
    // StoreKit reports a sync without a network as a cancellation.
    if (this.isOffline || this.syncOutcome === "cancelled") {
      return "cancelled";
    }
    this.requiresSync = false;
    return "completed";
  }

  addListener(eventName, listener) {
    if (eventName === "onPurchasesChanged") {
      this.#listeners.add(listener);
    }
    return { remove: () => this.#listeners.delete(listener) };
  }

  assertOnline() {
    if (this.isOffline) {
      throw new Error("Network unavailable");
    }
  }
}
