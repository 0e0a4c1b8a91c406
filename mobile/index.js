import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import App from "./App.js";
import { device } from "./device/index.js";
import { defineLocationTask } from "./device/location.js";
import { createServices } from "./services/createServices.js";

const services = createServices({ config: Constants.expoConfig.extra, device });
defineLocationTask(services.handleBackgroundPosition);
services.startServices();

registerRootComponent(() => <App services={services} />);
