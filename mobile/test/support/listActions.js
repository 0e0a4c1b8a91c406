// These helpers need fake timers, and exactly one mounted list.
import { FlashList } from "@shopify/flash-list";
import { screen } from "@testing-library/react-native";
import { performAction } from "./userActions.js";

export function getList() {
  // The test renderer matches the component inside `memo`.
  return screen.UNSAFE_getByType(FlashList.type);
}

export function pullToRefresh() {
  return performAction(() => getList().props.refreshControl.props.onRefresh());
}
