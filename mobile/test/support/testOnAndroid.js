import { Platform } from "react-native";

/** Defines a test in the Android project only. */
export function testOnAndroid(name, callback) {
  if (Platform.OS === "android") test(name, callback);
}
