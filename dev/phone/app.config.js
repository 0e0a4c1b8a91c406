import { createExpoConfig } from "@kolikry/mobile/config/expoConfig.js";

export default createExpoConfig({
  identifier: "com.kolikry.courier.dev",
  androidMapKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  assetDirectory: "../../mobile/assets",
});
