import { act, render } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { getTextsByTestId } from "../../../dev/testing/userActions";
import { ServicesContext } from "../../context/ServicesContext";
import { createAnnouncer } from "../../services/announcer";
import LiveRegion from "./LiveRegion";

/** Announces `messages` with a root and a modal live region mounted. */
const announceMessages = (messages) => {
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const announcer = createAnnouncer();
  render(
    <ServicesContext value={{ announcer }}>
      <LiveRegion />
      <LiveRegion />
    </ServicesContext>,
  );
  messages.forEach((message) => act(() => announcer.announceMessage(message)));
  return {
    announcements:
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
        ([message]) => message,
      ),
    liveTexts: getTextsByTestId("live-region"),
  };
};

it("delivers a message through exactly one channel", () => {
  expect(announceMessages(["Heads"])).toEqual(
    Platform.select({
      ios: { announcements: ["Heads"], liveTexts: ["", ""] },
      android: { announcements: [], liveTexts: ["", "Heads"] },
    }),
  );
});

it("delivers an identical second message as a new one", () => {
  expect(announceMessages(["Heads", "Heads"])).toMatchObject(
    Platform.select({
      ios: { announcements: ["Heads", "Heads"] },
      android: { liveTexts: ["", "Heads\u00A0"] },
    }),
  );
});
