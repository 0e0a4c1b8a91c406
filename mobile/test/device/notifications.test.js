import { MINUTE_MS } from "@kolikry/domain";
import * as Notifications from "expo-notifications";
import { notifications } from "../../device/notifications.js";

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler() {},
  scheduleNotificationAsync() {},
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const NOTIFICATION = { id: "offline", channel: "status", title: "You are now offline", body: "" };

test("a delayed notification removes the visible one with the same id", async () => {
  await notifications.showNotification({ ...NOTIFICATION, delayMs: MINUTE_MS });

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("offline");
});

test("an immediate notification cancels the scheduled one with the same id", async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("offline");
});
