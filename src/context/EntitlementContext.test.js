import { act, screen } from "@testing-library/react-native";
import { FakeAd } from "../../dev/FakeAd";
import { FakeBilling } from "../../dev/FakeBilling";
import { renderApp } from "../../dev/testing/renderApp";
import { TEST_NOW } from "../../dev/testing/testStorage";
import {
  advanceTime,
  getAlerts,
  pressButton,
  queryButton,
} from "../../dev/testing/userActions";

const WEEK_MS = 7 * 86_400_000;
const OWNED_ENTITLEMENT = {
  trialStart: "2026-01-01T00:00:00.000Z",
  proOwned: true,
  proCheckedAt: "2026-02-01T00:00:00.000Z",
};

const isFreeTier = () => queryButton("Custom, requires Pro") !== null;

const buyPro = async () => {
  await pressButton("Custom, requires Pro");
  await pressButton("Buy for $3.99");
  await pressButton("Back");
};

describe("the trial", () => {
  it.each([
    [999, false],
    [1000, true],
  ])(
    "with one second left has, %i ms later, ended: %p",
    async (elapsedMs, expected) => {
      const trialStart = new Date(
        TEST_NOW.getTime() - WEEK_MS + 1000,
      ).toISOString();
      await renderApp({
        state: { entitlement: { trialStart, proOwned: false } },
      });

      await advanceTime(elapsedMs);

      expect(isFreeTier()).toBe(expected);
    },
  );

  it.each([8, -1])(
    "has ended on resume with the clock moved by %i days",
    async (dayCount) => {
      const app = await renderApp();

      await app.resumeAfterDays(dayCount);

      expect(isFreeTier()).toBe(true);
    },
  );

  it("is welcomed only once", async () => {
    const app = await renderApp({ state: { onboarding: {} } });
    await pressButton("Continue");

    await app.restartApp();

    expect(screen.queryByText("7 days of premium unlocked")).toBeNull();
  });
});

describe("the silent ownership check", () => {
  const startOffline = () =>
    renderApp({
      state: { entitlement: OWNED_ENTITLEMENT },
      services: { billing: new FakeBilling({ isOffline: true }) },
    });

  it("removes Pro on resume after a refund", async () => {
    const app = await startOffline();
    app.services.billing.configure({ isOffline: false });

    await app.setAppState("active");

    expect(isFreeTier()).toBe(true);
  });

  it("keeps the stored entitlement when the store is unreachable", async () => {
    const app = await startOffline();

    expect(app.getSavedState("entitlement")).toEqual(OWNED_ENTITLEMENT);
  });

  it("shows no toast when the store is unreachable", async () => {
    await startOffline();

    expect(getAlerts()).toEqual([]);
  });

  it("does not delay start-up", async () => {
    await renderApp({
      services: { billing: new FakeBilling({ delayMs: 60_000 }) },
    });

    expect(queryButton("Roll")).toBeEnabled();
  });

  it("does not overwrite a purchase with an older answer", async () => {
    const billing = new FakeBilling();
    let resolveCheck;
    billing.checkOwnership = () =>
      new Promise((resolve) => {
        resolveCheck = resolve;
      });
    await renderApp({ tier: "free", services: { billing } });
    await buyPro();

    await act(async () => resolveCheck("none"));

    expect(isFreeTier()).toBe(false);
  });
});

describe("the banner slot", () => {
  it("collapses when the banner fails to load", async () => {
    await renderApp({
      tier: "free",
      services: { adBanner: new FakeAd({ fails: true }) },
    });

    expect(screen.queryByTestId("banner-slot")).toBeNull();
  });

  it("ignores a banner that loads after a purchase", async () => {
    await renderApp({
      tier: "free",
      services: { adBanner: new FakeAd({ delayMs: 500 }) },
    });
    await buyPro();

    await advanceTime(500);

    expect(screen.queryByTestId("banner-slot")).toBeNull();
  });
});
