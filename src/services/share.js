import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

/** Captures the view as a PNG and opens the share sheet. A cancelled share resolves. */
export const shareView = async (viewRef) => {
  const uri = await captureRef(viewRef, {
    format: "png",
    fileName: "fairfall-result",
    // The default iOS capture of a view over about 8,200 px is blank.
    useRenderInContext: true,
  });
  await shareAsync(uri, {
    mimeType: "image/png",
    UTI: "public.png",
    dialogTitle: "Share result",
  });
};
