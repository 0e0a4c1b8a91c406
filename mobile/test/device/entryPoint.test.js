import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as TaskManager from "expo-task-manager";
import { createFakeDevice } from "../support/fakeDevice.js";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiUrl: "https://api.kolikry.test" } },
}));

// jest-expo has no usable mock for the native side of these libraries.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => ({ setAudioModeAsync() {} }));
jest.mock("expo-image", () => ({}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener() {},
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  cancelScheduledNotificationAsync() {},
  dismissNotificationAsync() {},
}));
jest.mock("react-native-maps", () => ({}));

jest.useFakeTimers();

// React Native defines this global, but its Jest preset does not.
globalThis.WebSocket = jest.fn();
jest.requireActual("../../index.js");
const { device } = jest.requireActual("../../device/index.js");

test("the location task is defined before any component mounts", () => {
  expect(TaskManager.isTaskDefined("position-updates")).toBe(true);
});

test("the app starts on the real adapters", async () => {
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
});

// `storage` is AsyncStorage itself, which has more methods than the app uses.
const { storage, ...fakeAdapters } = createFakeDevice();

test.each(Object.entries(fakeAdapters))(
  "the fake %s has every real method",
  (name, fakeAdapter) => {
    expect(Object.keys(fakeAdapter)).toEqual(expect.arrayContaining(Object.keys(device[name])));
  },
);
