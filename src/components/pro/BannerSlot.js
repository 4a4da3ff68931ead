import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import { useServices } from "../../context/ServicesContext";
import { useAsyncValue } from "../../hooks/useAsyncValue";

/** Takes no space until the AdBanner service has loaded a banner. */
const BannerSlot = () => {
  const { adBanner } = useServices();
  const { value: Banner } = useAsyncValue(
    useCallback(() => adBanner.load(), [adBanner]),
  );

  if (!Banner) {
    return null;
  }
  return (
    <View testID="banner-slot" style={styles.slot}>
      <Banner />
    </View>
  );
};

const styles = StyleSheet.create({
  // The extra space above keeps a missed tap on the main button off the banner.
  slot: { alignItems: "center", paddingTop: SPACING.sm, paddingBottom: 6 },
});

export default BannerSlot;
