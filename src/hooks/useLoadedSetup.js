import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useToast } from "./useToast";

/**
 * Calls `onLoad(setup)` when the Saved screen returns a setup to this tab. Loading
 * overwrites typed input, so a toast offers `onUndo`, as it was before the load.
 */
export const useLoadedSetup = ({ onLoad, onUndo }) => {
  const navigation = useNavigation();
  const loadedSetup = useRoute().params?.loadedSetup;
  const { showInfo } = useToast();

  const handleLoadedSetup = useEffectEvent((setup) => {
    navigation.setParams({ loadedSetup: undefined });
    showInfo(`Loaded “${setup.name}”`, onUndo);
    onLoad(setup);
  });

  useEffect(() => {
    if (loadedSetup) {
      handleLoadedSetup(loadedSetup);
    }
  }, [loadedSetup]);
};
