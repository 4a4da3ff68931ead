import { screen } from "@testing-library/react-native";
import { SAMPLE_INPUTS } from "../../dev/sampleInputs";
import { createSampleNames } from "../../dev/sampleNames";
import { renderApp } from "../../dev/testing/renderApp";
import {
  getTextsByTestId,
  pressButton,
  pressElement,
} from "../../dev/testing/userActions";

const openDetail = async (tool, request, options) => {
  const app = await renderApp({
    tab: "History",
    seedData: ({ saveResult }) => saveResult(tool, request),
    ...options,
  });
  await pressElement(screen.getByTestId("history-row"));
  return app;
};

it.each(Object.keys(SAMPLE_INPUTS))(
  "leads from a stored %s result to its passing check",
  async (tool) => {
    await openDetail(tool);

    await pressButton("Fairness");

    expect(screen.getByText("This result checks out")).toBeOnTheScreen();
  },
);

it("shows a long result whole", async () => {
  const app = await openDetail("order", {
    input: { names: createSampleNames(40) },
  });

  expect(getTextsByTestId("pick-item")).toEqual(
    app.getSavedPayloads()[0].picked,
  );
});

it("stops its speech when it closes", async () => {
  const app = await openDetail("order");
  await pressButton("Speak");

  await pressButton("Back");

  expect(app.speechEngine.isSpeaking).toBe(false);
});

it("lists who was in a name draw", async () => {
  await openDetail("names", {
    input: {
      names: ["Maya", "Leo", "Priya"],
      count: 1,
      noRepeat: true,
      drawn: ["Leo"],
    },
  });

  expect(screen.getByText("Maya, Priya")).toBeOnTheScreen();
});

it("replays a 12-player ladder on the free tier", async () => {
  const names = createSampleNames(12);
  await openDetail(
    "ladder",
    { input: { players: names, prizes: names } },
    { tier: "free", settings: { reduceMotion: false } },
  );

  await pressButton(/^Ben: .* Replay path$/);

  expect(screen.getByTestId("path-marker")).toBeOnTheScreen();
});
