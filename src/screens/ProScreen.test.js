import { act, screen } from "@testing-library/react-native";
import { FakeBilling } from "../../dev/FakeBilling";
import { renderApp } from "../../dev/testing/renderApp";
import {
  advanceTime,
  getAlerts,
  getButton,
  pressButton,
} from "../../dev/testing/userActions";

const PRO_STATUS = "Pro · Yours for good";

const openProScreen = async (billingOptions) => {
  const billing = new FakeBilling(billingOptions);
  const app = await renderApp({ tier: "free", services: { billing } });
  await pressButton("Advertisement: Fairfall Pro");
  return { ...app, billing };
};

describe("the price", () => {
  it("is the store's", async () => {
    await openProScreen({ price: "₩5,500" });

    expect(getButton("Buy for ₩5,500")).toBeEnabled();
  });

  it("is shown as loading until the store answers", async () => {
    await openProScreen({ delayMs: 1000 });

    expect(getButton("Getting the price…")).toBeBusy();
  });

  it("loads on Retry once the store is reachable", async () => {
    const { billing } = await openProScreen({ isOffline: true });
    billing.configure({ isOffline: false });

    await pressButton("Retry");

    expect(getButton("Buy for $3.99")).toBeEnabled();
  });
});

describe("a purchase", () => {
  it("is stored", async () => {
    const app = await openProScreen();

    await pressButton("Buy for $3.99");

    expect(app.getSavedState("entitlement").proOwned).toBe(true);
  });

  it("is shown as busy while the store answers", async () => {
    await openProScreen({ delayMs: 100 });
    await advanceTime(100);

    await pressButton("Buy for $3.99");

    expect(getButton("Waiting for the store…")).toBeBusy();
  });

  describe.each([
    ["cancelled", { cancelsPurchase: true }, []],
    [
      "refused",
      { refusesPurchase: true },
      [expect.stringMatching(/^The store declined/)],
    ],
    [
      "pending",
      { isPurchasePending: true },
      [expect.stringMatching(/^Your purchase is waiting for approval/)],
    ],
    [
      "offline",
      { isOffline: true },
      [expect.stringMatching(/^Couldn't reach the store/)],
    ],
  ])("that is %s", (_, billingChanges, expectedAlerts) => {
    beforeEach(async () => {
      const { billing } = await openProScreen();
      billing.configure(billingChanges);
      await pressButton("Buy for $3.99");
    });

    it("grants nothing", () => {
      expect(screen.getByText("Free tier")).toBeOnTheScreen();
    });

    it(`shows ${expectedAlerts.length} messages`, () => {
      expect(getAlerts()).toEqual(expectedAlerts);
    });
  });

  it("unlocks Pro when it is approved later", async () => {
    const { billing } = await openProScreen({ isPurchasePending: true });
    await pressButton("Buy for $3.99");

    await act(async () => billing.configure({ isOwned: true }));

    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen();
  });
});

it("says when there is nothing to restore", async () => {
  await openProScreen();

  await pressButton("Restore purchase");

  expect(getAlerts()).toEqual([
    "No Pro purchase was found for this store account.",
  ]);
});
