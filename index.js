import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import App from "./App";
import nativeStore from "./modules/fairfall-store";
import ProBanner from "./src/components/pro/ProBanner";
import { createBundledAdBanner } from "./src/services/adBanner";
import { createBilling } from "./src/services/billing";
import { createDeviceServices } from "./src/services/deviceServices";

const openDatabase = async () => {
  const connection = await openDatabaseAsync("fairfall.db");
  // A failure must not lock the user out of their data; the next launch retries.
  nativeStore?.excludeFromBackup(defaultDatabaseDirectory).catch(console.warn);
  return connection;
};

const services = {
  ...createDeviceServices(),
  openDatabase,
  billing: createBilling(nativeStore),
  adBanner: createBundledAdBanner(ProBanner),
};

const ProductionApp = () => <App services={services} />;

preventAutoHideAsync();
registerRootComponent(ProductionApp);
