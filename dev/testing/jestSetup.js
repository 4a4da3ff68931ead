import { setUpTests } from "react-native-reanimated";

setUpTests();

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-font", () => ({
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// A passing run prints no warnings: a test that logs one fails.
const loggedMessages = [];

beforeEach(() => {
  for (const level of ["warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => loggedMessages.push(parts.join(" ")));
  }
});

afterEach(() => {
  if (loggedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${loggedMessages.splice(0).join("\n")}`,
    );
  }
});
