import { screen } from "@testing-library/react-native";
import { renderApp } from "../../dev/testing/renderApp";
import {
  advanceTime,
  pressButton,
  pressButtonRapidly,
} from "../../dev/testing/userActions";

const FLIP_MS = 700;
const NO_FLIPS = ["Heads: 0", "Tails: 0", "Streak: None"];
const ONE_TAIL = ["Heads: 0", "Tails: 1", "Streak: Tails ×1"];

let app;

const getTally = () =>
  screen
    .getAllByLabelText(/^(Heads|Tails|Streak): /)
    .map((tile) => tile.props["aria-label"]);

const flipAndWait = async (elapsedMs = FLIP_MS) => {
  await pressButton("Flip");
  await advanceTime(elapsedMs);
};

beforeEach(async () => {
  app = await renderApp({
    tab: "Coin",
    settings: { reduceMotion: false },
    randomValues: [1, 0, 0, 0],
  });
});

it("holds the tally while the coin turns", async () => {
  await flipAndWait(FLIP_MS - 1);

  expect(getTally()).toEqual(NO_FLIPS);
});

it("announces nothing while the coin turns", async () => {
  await flipAndWait(FLIP_MS - 1);

  expect(app.getAnnouncements()).toEqual([]);
});

it("turns to the saved face", async () => {
  await flipAndWait(FLIP_MS - 1);

  expect(screen.getByTestId("coin-side-T")).toHaveAnimatedStyle({ opacity: 1 });
});

it("updates the tally on landing", async () => {
  await flipAndWait();

  expect(getTally()).toEqual(ONE_TAIL);
});

it("counts every one of several rapid taps", async () => {
  await pressButtonRapidly("Flip", 4);
  await advanceTime(FLIP_MS);

  expect(getTally()).toEqual(["Heads: 3", "Tails: 1", "Streak: Heads ×3"]);
});

it("keeps the tally after a restart", async () => {
  await flipAndWait();

  await app.restartApp();

  expect(getTally()).toEqual(ONE_TAIL);
});

it("clears the tally on Reset", async () => {
  await flipAndWait();

  await pressButton("Reset");

  expect(getTally()).toEqual(NO_FLIPS);
});

it("clears the tally on Reset during a flip", async () => {
  await flipAndWait();
  await flipAndWait(100);

  await pressButton("Reset");
  await advanceTime(FLIP_MS);

  expect(getTally()).toEqual(NO_FLIPS);
});

it("restores the tally on Undo", async () => {
  await flipAndWait();
  await pressButton("Reset");

  await pressButton("Undo");

  expect(getTally()).toEqual(ONE_TAIL);
});

it("withdraws Undo after the next flip", async () => {
  await flipAndWait();
  await pressButton("Reset");

  await pressButton("Flip");

  expect(screen.queryByLabelText("Undo")).toBeNull();
});
