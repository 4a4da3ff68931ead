import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useServices } from "../../context/ServicesContext";
import { ShareContext } from "../../context/ShareContext";
import { useToast } from "../../hooks/useToast";
import ShareCard from "./ShareCard";

/**
 * Provides `shareResult`. The card is mounted behind the opaque app for as long
 * as the share lasts, because a transparent or detached view is captured blank.
 */
const ShareHost = ({ children }) => {
  const { colors } = useTheme();
  const { shareView } = useServices();
  const { showError } = useToast();
  const [sharedResult, setSharedResult] = useState(null);
  const cardRef = useRef(null);
  const isCapturingRef = useRef(false);

  // A second concurrent share throws on Android, so the first request stands.
  const shareResult = useCallback(
    (result) => setSharedResult((current) => current ?? result),
    [],
  );

  const handleCardReady = async () => {
    // Android reloads images when the app returns from the share sheet.
    if (isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    try {
      await shareView(cardRef);
    } catch {
      showError("Couldn't share the image. Try again.");
    }
    isCapturingRef.current = false;
    setSharedResult(null);
  };

  return (
    <ShareContext value={shareResult}>
      {sharedResult && (
        <View aria-hidden style={styles.cardLayer}>
          <ShareCard
            ref={cardRef}
            result={sharedResult}
            onReady={handleCardReady}
          />
        </View>
      )}
      <View style={[styles.appLayer, { backgroundColor: colors.background }]}>
        {children}
      </View>
    </ShareContext>
  );
};

const styles = StyleSheet.create({
  cardLayer: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  appLayer: { flex: 1 },
});

export default ShareHost;
