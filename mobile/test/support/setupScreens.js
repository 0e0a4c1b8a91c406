import { notifyManager } from "@tanstack/react-query";
import { cleanupAsync } from "@testing-library/react-native";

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

// React's development build captures a stack trace per element, and Jest sets its depth to 100.
Error.stackTraceLimit = 10;

afterEach(cleanupAsync);
