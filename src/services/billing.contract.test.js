import { FakeBilling } from "../../dev/FakeBilling";
import {
  createPurchase,
  FakeNativeStore,
} from "../../dev/testing/FakeNativeStore";
import { BillingError, createBilling } from "./billing";

const setUpFakeBilling = (options) => {
  const billing = new FakeBilling(options);
  return { billing, setOwned: (isOwned) => billing.configure({ isOwned }) };
};

const getPurchaseOutcome = (options) => {
  if (options.refusesPurchase) {
    return "refused";
  }
  if (options.cancelsPurchase) {
    return "cancelled";
  }
  return options.isPurchasePending ? "pending" : "completed";
};

const createPurchases = (isOwned) => (isOwned ? [createPurchase()] : []);

const setUpAdapter = (options = {}) => {
  const store = new FakeNativeStore({
    purchases: createPurchases(options.isOwned),
    price: options.price,
    isOffline: options.isOffline,
    purchaseOutcome: getPurchaseOutcome(options),
    requiresSync: options.requiresRestore,
  });
  return {
    billing: createBilling(store),
    setOwned: (isOwned) => store.updatePurchases(createPurchases(isOwned)),
  };
};

describe.each([
  ["FakeBilling", setUpFakeBilling],
  ["createBilling", setUpAdapter],
])("Billing contract: %s", (_name, setUpBilling) => {
  describe("getProduct", () => {
    it("returns the store's localized price", async () => {
      const { billing } = setUpBilling({ price: "4,49 €" });

      expect(await billing.getProduct()).toBe("4,49 €");
    });
  });

  describe("buy", () => {
    it.each([
      ["owned", "a paid purchase", {}],
      ["owned", "an account that already owns Pro", { isOwned: true }],
      ["cancelled", "a dismissed payment sheet", { cancelsPurchase: true }],
      ["pending", "a purchase awaiting approval", { isPurchasePending: true }],
    ])("returns %s for %s", async (expectedOutcome, _description, options) => {
      const { billing } = setUpBilling(options);

      expect(await billing.buy()).toBe(expectedOutcome);
    });

    it.each([
      ["owned", "paid", {}],
      ["none", "cancelled", { cancelsPurchase: true }],
      ["none", "pending", { isPurchasePending: true }],
    ])(
      "leaves ownership as %s after a %s purchase",
      async (expectedOwnership, _description, options) => {
        const { billing } = setUpBilling(options);

        await billing.buy();

        expect(await billing.checkOwnership()).toBe(expectedOwnership);
      },
    );

    it("rejects a declined purchase as refused", async () => {
      const { billing } = setUpBilling({ refusesPurchase: true });

      await expect(billing.buy()).rejects.toMatchObject({ reason: "refused" });
    });
  });

  describe("restore", () => {
    it("returns owned for an account that owns Pro", async () => {
      const { billing } = setUpBilling({
        isOwned: true,
        requiresRestore: true,
      });

      expect(await billing.restore()).toBe("owned");
    });

    it("returns none for an account without Pro", async () => {
      const { billing } = setUpBilling();

      expect(await billing.restore()).toBe("none");
    });

    it("makes the purchase visible to checkOwnership", async () => {
      const { billing } = setUpBilling({
        isOwned: true,
        requiresRestore: true,
      });

      await billing.restore();

      expect(await billing.checkOwnership()).toBe("owned");
    });
  });

  describe("checkOwnership", () => {
    it.each([
      ["owned", "an account that owns Pro", { isOwned: true }],
      ["none", "an account without Pro", {}],
      [
        "none",
        "an unrestored purchase",
        { isOwned: true, requiresRestore: true },
      ],
    ])(
      "returns %s for %s",
      async (expectedOwnership, _description, options) => {
        const { billing } = setUpBilling(options);

        expect(await billing.checkOwnership()).toBe(expectedOwnership);
      },
    );

    it("returns none after a refund", async () => {
      const { billing, setOwned } = setUpBilling({ isOwned: true });

      setOwned(false);

      expect(await billing.checkOwnership()).toBe("none");
    });

    it("returns owned after a pending purchase is approved", async () => {
      const { billing, setOwned } = setUpBilling({ isPurchasePending: true });
      await billing.buy();

      setOwned(true);

      expect(await billing.checkOwnership()).toBe("owned");
    });
  });

  describe("subscribeToPurchases", () => {
    it("calls the listener without arguments when ownership changes", () => {
      const { billing, setOwned } = setUpBilling();
      const listener = jest.fn();
      billing.subscribeToPurchases(listener);

      setOwned(true);

      expect(listener.mock.calls).toEqual([[]]);
    });

    it("stops calling the listener after unsubscribing", () => {
      const { billing, setOwned } = setUpBilling();
      const listener = jest.fn();
      const unsubscribe = billing.subscribeToPurchases(listener);

      unsubscribe();
      setOwned(true);

      expect(listener).not.toHaveBeenCalled();
    });
  });

  it.each(["getProduct", "buy", "restore", "checkOwnership"])(
    "rejects %s with an unreachable BillingError while offline",
    async (methodName) => {
      const { billing } = setUpBilling({ isOffline: true });

      const request = billing[methodName]();

      await expect(request).rejects.toBeInstanceOf(BillingError);
      await expect(request).rejects.toMatchObject({ reason: "unreachable" });
    },
  );
});
