import App from "@kolikry/mobile/App.js";
import { createServices } from "@kolikry/mobile/services/createServices.js";
import { registerRootComponent } from "expo";
import { BackHandler } from "react-native";
import { createBrowserDevice } from "./browserDevice.js";
import packageJson from "./package.json";
import { PhoneFrame } from "./PhoneFrame.js";

const MAX_PHONE_WIDTH = 500;
// On a phone, a field has no focus ring and no intrinsic width. A stack navigator that is as large as
// the body would scroll the page instead of its screen, so the app is taken out of the body's flow.
const PHONE_STYLE = `<style>
  input, textarea { outline: none; min-width: 0 }
  #root { position: fixed; inset: 0 }
  body { height: auto }
</style>`;

function startApp() {
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });
  document.head.insertAdjacentHTML("beforeend", PHONE_STYLE);
  const config = {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? window.location.origin,
    supportEmail: "support@kolikry.example",
    appVersion: packageJson.version,
  };
  // Global, so that the console and the screenshot scenarios can change the stand-ins,
  // for example `device.location.problem = "location_denied"`.
  window.device = createBrowserDevice();
  const services = createServices({ config, device: window.device });
  services.startServices();
  registerRootComponent(() => <App services={services} />);
}

if (window.innerWidth > MAX_PHONE_WIDTH) registerRootComponent(PhoneFrame);
else startApp();
