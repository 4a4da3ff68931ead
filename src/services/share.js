import { captureRef } from "react-native-view-shot";

/**
 * Returns `shareView(viewRef)`, which captures a view as a PNG and passes it to
 * `shareFile`, expo-sharing's `shareAsync`. A cancelled share resolves.
 */
export const createViewSharer = (shareFile) => async (viewRef) => {
  const uri = await captureRef(viewRef, {
    format: "png",
    fileName: "fairfall-result",
    // The default iOS capture of a view over about 8,200 px is blank.
    useRenderInContext: true,
  });
  await shareFile(uri, {
    mimeType: "image/png",
    UTI: "public.png",
    dialogTitle: "Share result",
  });
};
