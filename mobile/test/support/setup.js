import { notifyManager } from "@tanstack/react-query";
import { stopAllServices } from "./startServices.js";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The stack navigator reads this deprecated export, which warns on its first read only.
const warnSpy = jest.spyOn(console, "warn").mockImplementation();
void jest.requireActual("react-native").InteractionManager;
warnSpy.mockRestore();

// By default, queries notify React from a timer, which fires after `act` has returned.
notifyManager.setScheduler((notify) => Promise.resolve().then(notify));

// Jest runs `afterEach` hooks in the order of their definition, and screens must unmount first.
afterEach(async () => {
  await jest.requireActual("@testing-library/react-native/pure").cleanupAsync();
  await stopAllServices();
});
