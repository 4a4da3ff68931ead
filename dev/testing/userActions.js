import { act, fireEvent, screen } from "@testing-library/react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

export const flushPromises = () => act(async () => {});

const TIMER_STEP_MS = 50;

/** Advances fake timers in steps, so that effects can schedule the timers that follow. */
export const advanceTime = async (durationMs) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await act(async () =>
      jest.advanceTimersByTime(Math.min(TIMER_STEP_MS, durationMs - elapsedMs)),
    );
  }
};

export const getButton = (name) => screen.getByRole("button", { name });

export const queryButton = (name) => screen.queryByRole("button", { name });

const getTextContent = (node) =>
  typeof node === "string" ? node : node.children.map(getTextContent).join("");

/** The text of every toast and inline message on screen. */
export const getAlerts = () =>
  screen.queryAllByRole("alert").map(getTextContent);

export const getTextsByTestId = (testId, options) =>
  screen.queryAllByTestId(testId, options).map(getTextContent);

/** The title in the header of the visible screen. */
export const getScreenTitle = () =>
  getTextContent(screen.getAllByRole("heading")[0]);

export const pressElement = async (element) => {
  fireEvent.press(element);
  await flushPromises();
};

export const pressButton = async (name, pressCount = 1) => {
  for (let index = 0; index < pressCount; index += 1) {
    await pressElement(getButton(name));
  }
};

/** Presses `pressCount` times before any of the presses has been saved. */
export const pressButtonRapidly = async (name, pressCount) => {
  const button = getButton(name);
  for (let index = 0; index < pressCount; index += 1) {
    fireEvent.press(button);
  }
  await flushPromises();
};

export const openTab = (name) =>
  pressElement(screen.getByTestId(`tab-${name}`));

export const selectOption = (name) =>
  pressElement(screen.getByRole("radio", { name }));

export const toggleSwitch = (name) =>
  pressElement(screen.getByRole("switch", { name }));

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
};

/** Replaces the Pick tab's list through its editor. */
export const enterNames = async (text) => {
  await pressButton(/^Edit names/);
  await typeText("Names, one per line", text);
  await pressButton("Done");
};

export const saveSetup = async (name) => {
  await pressButton("Save");
  await typeText("Setup name", name);
  await pressButton("Save setup");
};

export const loadSetup = async (name) => {
  await pressButton("Saved");
  await pressButton(`Load ${name}`);
};

/** Completes a swipe on the first swipeable row. The browser flows perform the real gesture. */
export const swipeFirstRow = () =>
  act(() =>
    screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0].props.onSwipeableOpen(),
  );
