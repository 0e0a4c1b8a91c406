import App from "@kolikry/mobile/App.js";
import { device } from "@kolikry/mobile/device/index.js";
import { defineLocationTask } from "@kolikry/mobile/device/location.js";
import { createServices } from "@kolikry/mobile/services/createServices.js";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createShiftedLocation } from "./shiftedLocation.js";

// A development build embeds `extra`, so the addresses come from the running bundler instead.
const config = {
  ...Constants.expoConfig.extra,
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
};
const location = createShiftedLocation(device.location);
const services = createServices({ config, device: { ...device, location } });
defineLocationTask((position) =>
  services.handleBackgroundPosition(location.shiftPosition(position)),
);
services.startServices();

registerRootComponent(() => <App services={services} />);
