const PRO_PRODUCT_ID = "fairfall_pro";

/** A failed store call. `reason` is "unreachable" or "refused". */
export class BillingError extends Error {
  constructor(reason, options) {
    super(`Store request failed with reason "${reason}"`, options);
    this.name = "BillingError";
    this.reason = reason;
  }
}

const hasState = (purchases, state) =>
  purchases.some((purchase) => purchase.state === state);

// StoreKit redelivers a revoked transaction at every launch until it is finished.
const needsAcknowledgement = ({ state, isAcknowledged }) =>
  !isAcknowledged && (state === "purchased" || state === "revoked");

// A failure does not affect ownership, and the next check retries it.
const acknowledgePurchases = (store, purchases) =>
  Promise.allSettled(
    purchases
      .filter(needsAcknowledgement)
      .map(({ token }) => store.acknowledgePurchase(token)),
  );

const getProPrice = async (store) => {
  const price = await store.getPrice(PRO_PRODUCT_ID);
  if (!price) {
    throw new BillingError("refused");
  }
  return price;
};

// A price lookup is the only store request that needs the network and never prompts.
const assertStoreReachable = getProPrice;

const checkCachedOwnership = async (store) => {
  const purchases = await store.getPurchases(PRO_PRODUCT_ID);
  await acknowledgePurchases(store, purchases);
  if (hasState(purchases, "purchased")) {
    return "owned";
  }
  if (hasState(purchases, "unverified")) {
    throw new BillingError("refused");
  }
  return "none";
};

const checkProOwnership = async (store) => {
  if ((await checkCachedOwnership(store)) === "owned") {
    return "owned";
  }
  // An owner's cache can be empty while offline, so "none" needs a reachable
  // store. The second read detects a purchase completed during that request.
  await assertStoreReachable(store);
  return checkCachedOwnership(store);
};

const completePurchase = async (store, purchases) => {
  await acknowledgePurchases(store, purchases);
  if (hasState(purchases, "purchased")) {
    return "owned";
  }
  if (hasState(purchases, "pending")) {
    return "pending";
  }
  throw new BillingError("refused");
};

const buyPro = async (store) => {
  const { outcome, purchases } = await store.requestPurchase(PRO_PRODUCT_ID);
  switch (outcome) {
    case "completed":
      return completePurchase(store, purchases);
    case "alreadyOwned":
      return completePurchase(store, await store.getPurchases(PRO_PRODUCT_ID));
    case "cancelled":
    case "pending":
      return outcome;
    default:
      throw new BillingError("refused");
  }
};

const restorePro = async (store) => {
  if ((await store.syncPurchases()) === "cancelled") {
    // AppStore.sync() also reports a network failure as a cancellation.
    await assertStoreReachable(store);
    return "cancelled";
  }
  return checkProOwnership(store);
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
      throw error instanceof BillingError
        ? error
        : new BillingError("unreachable", { cause: error });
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
