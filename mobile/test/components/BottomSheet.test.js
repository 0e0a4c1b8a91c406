import { act, screen } from "@testing-library/react-native";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { BottomSheet } from "../../components/BottomSheet.js";
import { Button } from "../../components/Button.js";
import { useConfirm } from "../../context/ConfirmContext.js";
import { OverlayProvider } from "../../context/OverlayProvider.js";
import { useContactSupport } from "../../context/SupportContext.js";
import { keepComposerOpen } from "../support/keepComposerOpen.js";
import { renderWithServices } from "../support/renderWithServices.js";
import { finishTransitions, performAction, pressButton } from "../support/userActions.js";

function ConfirmButton({ onResult }) {
  const requestConfirmation = useConfirm();
  const content = { title: "Sheet confirm", confirmLabel: "Yes" };
  return <Button label="Ask" onPress={() => requestConfirmation(content).then(onResult)} />;
}

function SupportButton() {
  const contactSupport = useContactSupport();
  return <Button label="Support" onPress={() => contactSupport()} />;
}

function Sheets({ store, onResult }) {
  const { visibleNames, isScreenMounted } = useStore(store);
  const getProps = (name) => ({ title: `Sheet ${name}`, isVisible: visibleNames.includes(name) });

  return (
    <OverlayProvider>
      <SupportButton />
      {isScreenMounted && <ConfirmButton onResult={onResult} />}
      {isScreenMounted && <BottomSheet {...getProps("first")} />}
      <BottomSheet {...getProps("second")} />
      <BottomSheet {...getProps("offer")} isUrgent />
    </OverlayProvider>
  );
}

async function renderSheets() {
  const store = createStore(() => ({ visibleNames: [], isScreenMounted: true }));
  const onResult = jest.fn();
  const { device } = await renderWithServices(<Sheets store={store} onResult={onResult} />);

  return {
    device,
    store,
    onResult,
    requestSheets: (...visibleNames) => performAction(() => store.setState({ visibleNames })),
    unmountScreen: () => performAction(() => store.setState({ isScreenMounted: false })),
  };
}

function getShownTitles() {
  return screen
    .queryAllByText(/^Sheet/, { includeHiddenElements: true })
    .map(({ props }) => props.children);
}

beforeEach(() => jest.useFakeTimers());

describe("BottomSheet", () => {
  test("opens only after the previous sheet has closed", async () => {
    const { store, requestSheets } = await renderSheets();
    await requestSheets("first");
    act(() => store.setState({ visibleNames: ["second"] }));
    expect(getShownTitles()).toEqual(["Sheet first"]);
    await finishTransitions();
    expect(getShownTitles()).toEqual(["Sheet second"]);
  });

  test("an offer replaces both the open sheet and a waiting one", async () => {
    const { requestSheets } = await renderSheets();
    await requestSheets("first", "second");
    await requestSheets("first", "second", "offer");
    expect(getShownTitles()).toEqual(["Sheet offer"]);
  });

  test("an offer wins over a sheet requested in the same render", async () => {
    const { requestSheets } = await renderSheets();
    await requestSheets("first", "offer");
    expect(getShownTitles()).toEqual(["Sheet offer"]);
  });

  test("no sheet opens over an offer", async () => {
    const { requestSheets } = await renderSheets();
    await requestSheets("offer");
    await requestSheets("offer", "first");
    expect(getShownTitles()).toEqual(["Sheet offer"]);
  });

  test("a sheet that unmounts while open does not block the next", async () => {
    const { requestSheets, unmountScreen } = await renderSheets();
    await requestSheets("first", "second");
    await unmountScreen();
    expect(getShownTitles()).toEqual(["Sheet second"]);
  });
});

describe("a confirmation", () => {
  test("resolves to true when confirmed", async () => {
    const { onResult } = await renderSheets();
    await pressButton("Ask");
    await pressButton("Yes");
    expect(onResult.mock.calls).toEqual([[true]]);
  });

  test("is cancelled by an offer and does not return after it", async () => {
    const { onResult, requestSheets } = await renderSheets();
    await pressButton("Ask");
    await requestSheets("offer");
    await requestSheets();
    expect(onResult.mock.calls).toEqual([[false]]);
    expect(getShownTitles()).toEqual([]);
  });

  test("is cancelled when its screen closes", async () => {
    const { onResult, unmountScreen } = await renderSheets();
    await pressButton("Ask");
    await unmountScreen();
    expect(onResult.mock.calls).toEqual([[false]]);
  });
});

describe("the mail composer", () => {
  test("opens only after the sheet on screen has closed", async () => {
    const { device, requestSheets } = await renderSheets();
    await requestSheets("first");
    await pressButton("Support");
    expect(device.mail.drafts).toHaveLength(0);
    await requestSheets();
    expect(device.mail.drafts).toHaveLength(1);
  });

  test("opens once on a double tap", async () => {
    const { device } = await renderSheets();
    keepComposerOpen(device);
    await pressButton("Support");
    await pressButton("Support");
    expect(device.mail.composeMail).toHaveBeenCalledTimes(1);
  });

  test("delays an offer until it has closed", async () => {
    const { device, requestSheets } = await renderSheets();
    const closeComposer = keepComposerOpen(device);
    await pressButton("Support");
    await requestSheets("offer");
    expect(getShownTitles()).toEqual([]);
    await performAction(closeComposer);
    expect(getShownTitles()).toEqual(["Sheet offer"]);
  });
});
