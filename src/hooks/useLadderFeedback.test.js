import {
  DOUBLE_TAP_MS,
  PATH_MS,
  runLadder,
  showAllResults,
  TURN_MS,
} from "../../dev/testing/ladderActions";
import { advanceTime, pressButton } from "../../dev/testing/userActions";

it("announces each reveal once", async () => {
  const app = await runLadder();

  await advanceTime(4 * TURN_MS);

  expect(app.getAnnouncements()).toEqual([
    "Maya: Dishes",
    "Leo: Cook",
    "Priya: Shop",
  ]);
});

it("announces only the remaining players on Show all results", async () => {
  const app = await runLadder();
  await advanceTime(PATH_MS);

  await showAllResults();

  expect(app.getAnnouncements()).toEqual([
    "Maya: Dishes",
    "Leo: Cook. Priya: Shop",
  ]);
});

it("announces an identical second ladder", async () => {
  const app = await runLadder({ settings: { reduceMotion: true } });
  await advanceTime(DOUBLE_TAP_MS);

  await pressButton("Run again");

  expect(app.getAnnouncements()).toEqual(
    new Array(2).fill("Maya: Dishes. Leo: Cook. Priya: Shop"),
  );
});

it("does not auto-speak before the last reveal", async () => {
  const app = await runLadder({ settings: { autoSpeak: true } });

  await advanceTime(2 * TURN_MS + PATH_MS - 1);

  expect(app.speechEngine.spokenTexts).toEqual([]);
});

it("auto-speaks the whole mapping at the last reveal", async () => {
  const app = await runLadder({ settings: { autoSpeak: true } });

  await advanceTime(2 * TURN_MS + PATH_MS);

  expect(app.speechEngine.spokenTexts).toEqual([
    "Ladder results. Maya: Dishes. Leo: Cook. Priya: Shop.",
  ]);
});

it.each([
  [true, 3],
  [false, 0],
])("with haptics %p plays %i haptics", async (haptics, expectedCount) => {
  const app = await runLadder({ settings: { haptics } });

  await advanceTime(3 * TURN_MS);

  expect(app.services.playHaptic).toHaveBeenCalledTimes(expectedCount);
});
