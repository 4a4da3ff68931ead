import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { useCallback, useEffect } from "react";
import { ServicesContext } from "../../context/ServicesContext";
import { useAsyncValue } from "../../hooks/useAsyncValue";
import { openStorage } from "../../storage/openStorage";
import ErrorState from "./ErrorState";
import LoadingState from "./LoadingState";

/** Opens storage behind the splash screen, then provides it with `services`. */
const StorageGate = ({ services, children }) => {
  const loadServices = useCallback(async () => {
    const storage = await openStorage(
      await services.openDatabase(),
      services.getNow(),
    );
    return { ...services, storage };
  }, [services]);
  const { status, value, retryLoad } = useAsyncValue(loadServices);
  const [isIconFontLoaded, iconFontError] = useFonts(
    MaterialCommunityIcons.font,
  );
  const isLoading =
    status === "loading" || !(isIconFontLoaded || iconFontError);

  useEffect(() => {
    if (!isLoading) {
      services.hideSplashScreen();
    }
  }, [isLoading, services]);

  if (isLoading) {
    return <LoadingState />;
  }
  if (status === "failed") {
    return (
      <ErrorState
        title="Couldn't open your saved data"
        description="Nothing was deleted. Check that this device has free storage and that Fairfall is up to date."
        onRetry={retryLoad}
      />
    );
  }
  return <ServicesContext value={value}>{children}</ServicesContext>;
};

export default StorageGate;
