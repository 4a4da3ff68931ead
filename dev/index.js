import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import App from "../App";
import { createDeviceServices } from "../src/services/deviceServices";
import { createViewSharer } from "../src/services/share";
import { downloadImage } from "./downloadImage";
import { FakeAd } from "./FakeAd";
import { FakeBilling } from "./FakeBilling";
import { getScenario, seedScenario } from "./scenarios";

const scenarioName =
  new URLSearchParams(globalThis.location?.search).get("scenario") ??
  process.env.EXPO_PUBLIC_SCENARIO ??
  "trial";
const scenario = getScenario(scenarioName);
const deviceServices = createDeviceServices();
const billing = new FakeBilling(scenario.billing);

/** Each scenario has a database of its own. */
const openDatabase = async () => {
  const connection = await openDatabaseAsync(`dev-${scenarioName}.db`);
  const { proOwned } = await seedScenario(connection, scenario, deviceServices);
  if (proOwned) {
    // A real store remembers a purchase across launches.
    billing.configure({ isOwned: true, requiresRestore: false });
  }
  return connection;
};

const services = {
  ...deviceServices,
  openDatabase,
  billing,
  adBanner: new FakeAd(scenario.ad),
  ...(Platform.OS === "web" && { shareView: createViewSharer(downloadImage) }),
};

const DevApp = () => <App services={services} />;

preventAutoHideAsync();
registerRootComponent(DevApp);
