import { screen } from "@testing-library/react-native";

export const getButton = (name) => screen.getByRole("button", { name });

/** Returns the props of the topmost map. */
export function getMapProps() {
  return screen.getAllByTestId("map").at(-1).props;
}
