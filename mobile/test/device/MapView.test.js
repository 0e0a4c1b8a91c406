import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import MapView from "../../device/MapView.js";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "NativeMap",
  Marker: "Marker",
  Polyline: "Polyline",
}));

const BOUNDS = { north: 9.61, south: 9.58, east: -13.64, west: -13.66 };

const queryNativeMap = () => screen.UNSAFE_queryByType("NativeMap");
const setHeight = (height) =>
  fireEvent(queryNativeMap(), "layout", { nativeEvent: { layout: { height } } });

function renderMap({ hasMapKey = true } = {}) {
  Constants.expoConfig.extra.hasMapKey = hasMapKey;
  const nativeMap = { fitToCoordinates: jest.fn() };
  render(
    <MapView
      markers={[]}
      routes={[]}
      bounds={BOUNDS}
      padding={{ top: 100, bottom: 30 }}
      isAnimated
    />,
    { createNodeMock: () => nativeMap },
  );
  return nativeMap;
}

test("without an API key, the native map is mounted on iOS only", () => {
  renderMap({ hasMapKey: false });
  expect(queryNativeMap() !== null).toBe(Platform.OS === "ios");
});

test("the padding is withheld until the native map is ready", () => {
  renderMap();
  expect(queryNativeMap().props.mapPadding).toBeUndefined();
  fireEvent(queryNativeMap(), "mapReady");
  expect(queryNativeMap().props.mapPadding).toEqual({ top: 100, right: 0, bottom: 30, left: 0 });
});

test("the first fit jumps to the bounds without animation", () => {
  const { fitToCoordinates } = renderMap();
  setHeight(400);
  fireEvent(queryNativeMap(), "mapReady");
  const expectedCorners = [
    { latitude: 9.61, longitude: -13.64 },
    { latitude: 9.58, longitude: -13.66 },
  ];
  expect(fitToCoordinates.mock.calls).toMatchObject([[expectedCorners, { animated: false }]]);
});

test("the camera stays when the padding leaves no room for the bounds", () => {
  const { fitToCoordinates } = renderMap();
  setHeight(150);
  fireEvent(queryNativeMap(), "mapReady");
  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test("the map starts centred on its bounds", () => {
  renderMap();
  expect(queryNativeMap().props.initialRegion).toMatchObject({
    latitude: expect.closeTo(9.595, 5),
    longitude: expect.closeTo(-13.65, 5),
  });
});
