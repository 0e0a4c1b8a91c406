import { View } from "react-native";

/** Draws nothing. Tests read the props of device/MapView.js from `getByTestId("map").props`. */
export default function FakeMapView(props) {
  return <View testID="map" {...props} />;
}
