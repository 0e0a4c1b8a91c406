import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { defineLocationTask, location } from "../../device/location.js";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function runTask(handlePosition, taskBody) {
  defineLocationTask(handlePosition);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(taskBody);
}

test.each([
  [null, true, { granted: true, android: { accuracy: "fine" } }],
  [null, true, { granted: true, ios: { accuracy: "full" } }],
  ["location_approximate", true, { granted: true, android: { accuracy: "coarse" } }],
  ["location_approximate", true, { granted: true, ios: { accuracy: "reduced" } }],
  ["location_denied", true, { granted: false }],
  ["location_disabled", false, { granted: false }],
])("access is %s with services enabled %s and %j", async (expected, isEnabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.checkAccess()).toBe(expected);
});

test("background updates are configured for a parked phone with a locked screen", async () => {
  await location.startBackgroundUpdates({ title: "Title", body: "Body" });

  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options).toMatchObject({
    timeInterval: 15_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: "Title", notificationBody: "Body" },
  });
});

test("the task hands over the newest fix of a batch, rounded to a metre", async () => {
  const handlePosition = jest.fn();
  const locations = [
    { coords: { latitude: 9.5, longitude: -13.7 } },
    { coords: { latitude: 9.578612345, longitude: -13.662549876 } },
  ];

  await runTask(handlePosition, { data: { locations }, error: null });

  expect(handlePosition.mock.calls).toEqual([[{ lat: 9.57861, lon: -13.66255 }]]);
});

test("the task ignores an error from the system", async () => {
  const handlePosition = jest.fn();

  await runTask(handlePosition, { data: null, error: { code: 0, message: "kCLErrorDomain" } });

  expect(handlePosition).not.toHaveBeenCalled();
});
