import {
  createPurchase,
  FakeNativeStore,
} from "../../dev/testing/FakeNativeStore";
import { createBilling } from "./billing";

const setUpBilling = (options) => {
  const store = new FakeNativeStore(options);
  return { store, billing: createBilling(store) };
};

describe("acknowledgement", () => {
  it("acknowledges a new purchase", async () => {
    const { store, billing } = setUpBilling();

    await billing.buy();

    expect(store.purchases[0].isAcknowledged).toBe(true);
  });

  it.each(["checkOwnership", "restore", "buy"])(
    "acknowledges a purchase completed outside the app during %s",
    async (methodName) => {
      const { store, billing } = setUpBilling({
        purchases: [createPurchase()],
      });

      await billing[methodName]();

      expect(store.purchases[0].isAcknowledged).toBe(true);
    },
  );

  it("finishes a revoked transaction", async () => {
    const { store, billing } = setUpBilling({
      purchases: [createPurchase({ state: "revoked" })],
    });

    await billing.checkOwnership();

    expect(store.purchases[0].isAcknowledged).toBe(true);
  });

  it.each(["pending", "unverified"])(
    "does not acknowledge a purchase that is %s",
    async (newPurchaseState) => {
      const { store, billing } = setUpBilling({ newPurchaseState });

      await Promise.allSettled([billing.buy()]);

      expect(store.purchases[0].isAcknowledged).toBe(false);
    },
  );

  it("does not acknowledge a purchase twice", async () => {
    const { store, billing } = setUpBilling({
      purchases: [createPurchase({ isAcknowledged: true })],
    });
    jest.spyOn(store, "acknowledgePurchase");

    await billing.checkOwnership();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it("grants a paid purchase when its acknowledgement fails", async () => {
    const { store, billing } = setUpBilling();
    jest
      .spyOn(store, "acknowledgePurchase")
      .mockRejectedValue(new Error("Timeout"));

    expect(await billing.buy()).toBe("owned");
  });

  it("retries a failed acknowledgement at the next check", async () => {
    const { store, billing } = setUpBilling();
    jest
      .spyOn(store, "acknowledgePurchase")
      .mockRejectedValueOnce(new Error("Timeout"));
    await billing.buy();

    await billing.checkOwnership();

    expect(store.purchases[0].isAcknowledged).toBe(true);
  });
});

describe("getProduct", () => {
  it("rejects an unlisted product as refused", async () => {
    const { billing } = setUpBilling({ price: null });

    await expect(billing.getProduct()).rejects.toMatchObject({
      reason: "refused",
    });
  });

  it("keeps the native error as the cause", async () => {
    const { billing } = setUpBilling({ isOffline: true });

    await expect(billing.getProduct()).rejects.toHaveProperty(
      "cause.message",
      "Network unavailable",
    );
  });
});

describe("buy", () => {
  it("returns owned before the purchase reaches the on-device cache", async () => {
    const { billing } = setUpBilling({ requiresSync: true });

    expect(await billing.buy()).toBe("owned");
  });

  it("returns pending when the flow completes with an unpaid purchase", async () => {
    const { billing } = setUpBilling({ newPurchaseState: "pending" });

    expect(await billing.buy()).toBe("pending");
  });

  it("returns pending when the already-owned purchase is unpaid", async () => {
    const { billing } = setUpBilling({
      purchases: [createPurchase({ state: "pending" })],
    });

    expect(await billing.buy()).toBe("pending");
  });

  it("rejects an unverified purchase as refused", async () => {
    const { billing } = setUpBilling({ newPurchaseState: "unverified" });

    await expect(billing.buy()).rejects.toMatchObject({ reason: "refused" });
  });
});

describe("restore", () => {
  it("returns cancelled when the sign-in prompt is dismissed", async () => {
    const { billing } = setUpBilling({ syncOutcome: "cancelled" });

    expect(await billing.restore()).toBe("cancelled");
  });
});

describe("checkOwnership", () => {
  it("does not prompt for sign-in", async () => {
    const { store, billing } = setUpBilling();
    jest.spyOn(store, "syncPurchases");

    await billing.checkOwnership();

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it("returns owned for a cached purchase while offline", async () => {
    const { billing } = setUpBilling({
      purchases: [createPurchase()],
      isOffline: true,
    });

    expect(await billing.checkOwnership()).toBe("owned");
  });

  it.each(["pending", "revoked"])(
    "returns none for a %s purchase",
    async (state) => {
      const { billing } = setUpBilling({
        purchases: [createPurchase({ state })],
      });

      expect(await billing.checkOwnership()).toBe("none");
    },
  );

  it("returns owned for a purchase made after a refund", async () => {
    const { billing } = setUpBilling({
      purchases: [
        createPurchase({ state: "revoked" }),
        createPurchase({ token: "token-2" }),
      ],
    });

    expect(await billing.checkOwnership()).toBe("owned");
  });

  it("returns owned for a purchase completed during the check", async () => {
    const { store, billing } = setUpBilling();
    jest.spyOn(store, "getPrice").mockImplementation(async () => {
      await billing.buy();
      return "$3.99";
    });

    expect(await billing.checkOwnership()).toBe("owned");
  });

  it("rejects an unverified purchase as refused", async () => {
    const { billing } = setUpBilling({
      purchases: [createPurchase({ state: "unverified" })],
    });

    await expect(billing.checkOwnership()).rejects.toMatchObject({
      reason: "refused",
    });
  });

  it("rejects a failed purchase query as unreachable", async () => {
    const { store, billing } = setUpBilling();
    jest
      .spyOn(store, "getPurchases")
      .mockRejectedValue(new Error("Service disconnected"));

    await expect(billing.checkOwnership()).rejects.toMatchObject({
      reason: "unreachable",
    });
  });
});

describe("without the native module", () => {
  it.each(["getProduct", "buy", "restore", "checkOwnership"])(
    "rejects %s as unreachable",
    async (methodName) => {
      const billing = createBilling(null);

      await expect(billing[methodName]()).rejects.toMatchObject({
        reason: "unreachable",
      });
    },
  );

  it("returns a callable unsubscribe function", () => {
    const unsubscribe = createBilling(null).subscribeToPurchases(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});
