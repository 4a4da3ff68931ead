import { BillingError } from "../src/services/billing";
import { createEventEmitter } from "../src/storage/eventEmitter";

const simulateRequest = async ({ delayMs, isOffline }) => {
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  if (isOffline) {
    throw new BillingError("unreachable");
  }
};

/** An in-memory Billing service for tests and the dev scenarios. */
export class FakeBilling {
  #options;
  #purchaseEvents = createEventEmitter();

  /**
   * With `requiresRestore`, checkOwnership() answers "none" for an account that
   * owns Pro until restore() has run. A `delayMs` of 0 uses no timer.
   */
  constructor({
    isOwned = false,
    delayMs = 0,
    isOffline = false,
    refusesPurchase = false,
    isPurchasePending = false,
    cancelsPurchase = false,
    requiresRestore = false,
    price = "$3.99",
  } = {}) {
    this.#options = {
      isOwned,
      delayMs,
      isOffline,
      refusesPurchase,
      isPurchasePending,
      cancelsPurchase,
      requiresRestore,
      price,
    };
  }

  /** A change of `isOwned` notifies subscribers, as an approval or a refund does. */
  configure(changes) {
    const wasOwned = this.#options.isOwned;
    Object.assign(this.#options, changes);
    if (this.#options.isOwned !== wasOwned) {
      this.#purchaseEvents.emit();
    }
  }

  async getProduct() {
    await simulateRequest(this.#options);
    return this.#options.price;
  }

  async buy() {
    await simulateRequest(this.#options);
    if (!this.#options.isOwned) {
      if (this.#options.refusesPurchase) {
        throw new BillingError("refused");
      }
      if (this.#options.cancelsPurchase) {
        return "cancelled";
      }
      if (this.#options.isPurchasePending) {
        return "pending";
      }
    }
    Object.assign(this.#options, { isOwned: true, requiresRestore: false });
    return "owned";
  }

  async restore() {
    await simulateRequest(this.#options);
    this.#options.requiresRestore = false;
    return this.#options.isOwned ? "owned" : "none";
  }

  async checkOwnership() {
    await simulateRequest(this.#options);
    const { isOwned, requiresRestore } = this.#options;
    return isOwned && !requiresRestore ? "owned" : "none";
  }

  subscribeToPurchases(listener) {
    return this.#purchaseEvents.subscribe(() => listener());
  }
}
