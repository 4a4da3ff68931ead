export const PRO_PRODUCT_ID = "fairfall_pro";

/** A failed store call. `reason` is "unreachable" or "refused". */
export class BillingError extends Error {
  constructor(reason, options) {
    super(`Store request failed with reason "${reason}"`, options);
    this.name = "BillingError";
    this.reason = reason;
  }
}

const convertToBillingError = (error) => {
  if (error instanceof BillingError) {
    return error;
  }
  const reason = error.code === "ERR_STORE_REFUSED" ? "refused" : "unreachable";
  return new BillingError(reason, { cause: error });
};

const getProPrice = async (store) => {
  const price = await store.getPrice(PRO_PRODUCT_ID);
  if (!price) {
    throw new BillingError("refused");
  }
  return price;
};

/** Returns the state of each Pro purchase, after acknowledging the paid ones. */
const processPurchases = async (store) => {
  const purchases = await store.getPurchases(PRO_PRODUCT_ID);
  // A paid purchase is owned even if acknowledging it fails: the next check retries.
  await Promise.allSettled(
    purchases
      .filter(
        ({ state, isAcknowledged }) => state === "purchased" && !isAcknowledged,
      )
      .map(({ token }) => store.acknowledgePurchase(token)),
  );
  return purchases.map(({ state }) => state);
};

const checkProOwnership = async (store) => {
  const states = await processPurchases(store);
  if (states.includes("purchased")) {
    return "owned";
  }
  if (states.includes("unverified")) {
    throw new BillingError("refused");
  }
  // Purchases come from an on-device cache that can be empty while offline, so
  // "none" also requires a successful request to the store.
  await store.getPrice(PRO_PRODUCT_ID);
  return "none";
};

const buyPro = async (store) => {
  const outcome = await store.requestPurchase(PRO_PRODUCT_ID);
  if (outcome === "cancelled" || outcome === "pending") {
    return outcome;
  }
  // Google Play also answers "alreadyOwned" for a purchase that is still unpaid.
  const states = await processPurchases(store);
  if (states.includes("purchased")) {
    return "owned";
  }
  if (states.includes("pending")) {
    return "pending";
  }
  throw new BillingError("refused");
};

const restorePro = async (store) => {
  const outcome = await store.syncPurchases();
  return outcome === "cancelled" ? outcome : checkProOwnership(store);
};

/**
 * Creates the Billing service over modules/fairfall-store. A null
 * `nativeModule` (Expo Go) is an unreachable store. Every promise rejects with
 * a BillingError.
 */
export const createBilling = (nativeModule) => {
  const callStore = async (operation) => {
    if (!nativeModule) {
      throw new BillingError("unreachable");
    }
    try {
      return await operation(nativeModule);
    } catch (error) {
      throw convertToBillingError(error);
    }
  };

  return {
    /** Resolves to the store's localized price string. */
    getProduct: () => callStore(getProPrice),

    /** Resolves to "owned", "cancelled" or "pending". */
    buy: () => callStore(buyPro),

    /** Resolves to "owned", "none" or "cancelled". Prompts for sign-in on iOS. */
    restore: () => callStore(restorePro),

    /** Resolves to "owned" or "none". Never prompts. */
    checkOwnership: () => callStore(checkProOwnership),

    /** Calls `listener` when ownership may have changed. Returns the unsubscribe function. */
    subscribeToPurchases: (listener) => {
      const subscription = nativeModule?.addListener("onPurchasesChanged", () =>
        listener(),
      );
      return () => subscription?.remove();
    },
  };
};
