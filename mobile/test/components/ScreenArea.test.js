import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, Text } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenArea } from "../../components/ScreenArea.js";
import { renderWithServices } from "../support/renderWithServices.js";
import { setConnected } from "../support/systemEvents.js";
import { performAction } from "../support/userActions.js";

function Insets() {
  const { top, bottom } = useSafeAreaInsets();
  return <Text>{`top ${top}, bottom ${bottom}`}</Text>;
}

function renderArea() {
  return renderWithServices(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
      <ScreenArea>
        <Insets />
      </ScreenArea>
    </SafeAreaInsetsContext>,
  );
}

beforeEach(() => jest.useFakeTimers());

test("the connectivity banner takes the top inset from the screens", async () => {
  await setConnected(await renderArea(), false);
  expect(screen.getByText("top 0, bottom 48")).toBeOnTheScreen();
});

test("the screens end at the top of the keyboard, without a bottom inset", async () => {
  await renderArea();
  const layout = { x: 0, y: 0, width: 360, height: 780 };
  const showEvent = Platform.select({ android: "keyboardDidShow", ios: "keyboardWillShow" });
  await performAction(() =>
    fireEvent(screen.root, "layout", { persist() {}, nativeEvent: { layout } }),
  );
  await performAction(() =>
    DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: 480 } }),
  );
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  expect(screen.getByText("top 24, bottom 0")).toBeOnTheScreen();
});
