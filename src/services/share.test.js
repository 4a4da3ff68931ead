import { captureRef } from "react-native-view-shot";
import { createViewSharer } from "./share";

jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => "file:///cache/result.png"),
}));

const shareFile = jest.fn();
const shareView = createViewSharer(shareFile);

it("shares the captured file as a PNG", async () => {
  await shareView({ current: 1 });

  expect(shareFile).toHaveBeenCalledWith(
    "file:///cache/result.png",
    expect.objectContaining({ mimeType: "image/png" }),
  );
});

it("captures in the mode that works for tall views on iOS", async () => {
  await shareView({ current: 1 });

  expect(captureRef).toHaveBeenCalledWith(
    { current: 1 },
    expect.objectContaining({ useRenderInContext: true }),
  );
});
