import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import App from "../App";
import { createDeviceServices } from "../src/services/deviceServices";
import { FakeAd } from "./FakeAd";
import { FakeBilling } from "./FakeBilling";
import { getScenario, seedScenario } from "./scenarios";

const scenarioName =
  new URLSearchParams(globalThis.location?.search).get("scenario") ??
  process.env.EXPO_PUBLIC_SCENARIO ??
  "trial";
const scenario = getScenario(scenarioName);
const deviceServices = createDeviceServices();

/** Each scenario has a database of its own. */
const openDatabase = async () => {
  const connection = await openDatabaseAsync(`dev-${scenarioName}.db`);
  await seedScenario(connection, scenario, deviceServices);
  return connection;
};

const services = {
  ...deviceServices,
  openDatabase,
  billing: new FakeBilling(scenario.billing),
  adBanner: new FakeAd(scenario.ad),
};

const DevApp = () => <App services={services} />;

preventAutoHideAsync();
registerRootComponent(DevApp);
