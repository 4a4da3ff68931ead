import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { createSampleNames } from "../../../dev/sampleNames";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  advanceTime,
  flushPromises,
  getAlerts,
  getButton,
  pressButton,
} from "../../../dev/testing/userActions";
import { STATE_KEYS } from "../../config/stateKeys";

const SUMMARY = "Rolled two d6, total 8: 3, 5.";
const SPEECH_TIMEOUT_MS = 4000;
const HIDDEN = { includeHiddenElements: true };

const rollDice = async ({ hasVoice = true, ...options } = {}) => {
  const app = await renderApp({ randomValues: [2, 4, 0, 0], ...options });
  app.speechEngine.hasVoice = hasVoice;
  await pressButton("Roll");
  return app;
};

describe("Speak", () => {
  it("reads the summary at the stored rate", async () => {
    const app = await rollDice({ settings: { speechRate: 0.5 } });

    await pressButton("Speak");

    expect(app.speechEngine.utterances).toMatchObject([
      { text: SUMMARY, options: { rate: 0.5 } },
    ]);
  });

  it.each(["Stop", "Roll"])("is ended by %s", async (buttonName) => {
    const app = await rollDice();
    await pressButton("Speak");

    await pressButton(buttonName);

    expect(app.speechEngine.isSpeaking).toBe(false);
  });

  it("is offered again when the speech ends", async () => {
    const app = await rollDice();
    await pressButton("Speak");

    await act(async () => app.speechEngine.finishUtterance());

    expect(getButton("Speak")).toBeEnabled();
  });

  it("reports a device without a voice", async () => {
    await rollDice({ hasVoice: false });

    await pressButton("Speak");
    await advanceTime(SPEECH_TIMEOUT_MS);

    expect(getAlerts()).toEqual(["Speech unavailable on this device"]);
  });
});

describe("auto-speak", () => {
  it("replaces the screen reader's announcement", async () => {
    const app = await rollDice({ settings: { autoSpeak: true } });

    await act(async () => app.speechEngine.finishUtterance());

    expect({
      spoken: app.speechEngine.spokenTexts,
      announced: app.getAnnouncements(),
    }).toEqual({ spoken: [SUMMARY], announced: [] });
  });

  it("falls back to the screen reader when speech fails", async () => {
    const app = await rollDice({
      hasVoice: false,
      settings: { autoSpeak: true },
    });

    await advanceTime(SPEECH_TIMEOUT_MS);

    expect(app.getAnnouncements().at(-1)).toBe(SUMMARY);
  });
});

describe("Share", () => {
  const getCard = () => within(screen.getByTestId("share-card", HIDDEN));

  const shareResult = async () => {
    await pressButton("Share");
    fireEvent(getCard().getByTestId("brand-mark", HIDDEN), "loadEnd");
    await flushPromises();
  };

  it("renders the app name, the time and the result, without controls or banner", async () => {
    await rollDice({ tier: "free" });

    await pressButton("Share");

    expect(
      getCard()
        .getAllByText(/./, HIDDEN)
        .map((text) => text.props.children),
    ).toEqual([
      "Fairfall",
      "Jan 8, 2027 at 7:42 PM",
      "2d6",
      "8",
      "3 + 5 =\u00A08",
      "Drawn with cryptographic randomness",
    ]);
  });

  it("renders every path of a ladder", async () => {
    await renderApp({ tab: "Ladder" });
    await pressButton("Run");

    await pressButton("Share");

    expect(getCard().getAllByTestId(/^path-\d$/, HIDDEN)).toHaveLength(4);
  });

  it("renders all of a 200-name order", async () => {
    const pickInput = {
      mode: "order",
      namesText: createSampleNames(200).join("\n"),
    };
    await renderApp({
      tab: "Pick",
      state: { [STATE_KEYS.pickInput]: pickInput },
    });
    await pressButton("Shuffle");

    await pressButton("Share");

    expect(getCard().getAllByTestId("pick-item", HIDDEN)).toHaveLength(200);
  });

  it("hides the card from screen readers", async () => {
    await rollDice();

    await pressButton("Share");

    expect(screen.queryByTestId("share-card")).toBeNull();
  });

  it("shows nothing after the share sheet is dismissed", async () => {
    await rollDice();

    await shareResult();

    expect(getAlerts()).toEqual([]);
  });

  it("works a second time", async () => {
    const app = await rollDice();
    await shareResult();

    await shareResult();

    expect(app.services.shareView).toHaveBeenCalledTimes(2);
  });

  it("ignores a second tap while sharing", async () => {
    const app = await rollDice();
    app.services.shareView.mockReturnValue(new Promise(() => {}));
    await shareResult();

    await shareResult();

    expect(app.services.shareView).toHaveBeenCalledTimes(1);
  });

  it("shows a toast when the image cannot be written", async () => {
    const app = await rollDice();
    app.services.shareView.mockRejectedValue(new Error("ENOSPC"));

    await shareResult();

    expect(getAlerts()).toEqual(["Couldn't share the image. Try again."]);
  });
});
