import { createExpoConfig } from "./config/expoConfig.js";
import { readReleaseSettings } from "./config/releaseSettings.js";

export default createExpoConfig(readReleaseSettings(process.env));
