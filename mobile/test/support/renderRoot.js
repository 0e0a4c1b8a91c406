import { act, render, screen } from "@testing-library/react-native";
import FakeDatePicker from "./FakeDatePicker.js";
import FakeMapView from "./FakeMapView.js";
import { flushPromises, startServices } from "./startServices.js";

const COMPONENTS = { MapView: FakeMapView, DatePicker: FakeDatePicker };

/** Renders `createElement(services)` on the services that `startServices(options)` returns. */
export async function renderRoot(createElement, options) {
  const { relaunchServices, ...context } = await startServices({
    ...options,
    components: COMPONENTS,
  });

  async function renderServices(services) {
    render(createElement(services));
    await act(flushPromises);
    return { ...context, services, restartApp };
  }

  /** Kills the app and launches it again on the same storage. */
  async function restartApp() {
    screen.unmount();
    return renderServices(await relaunchServices());
  }

  return renderServices(context.services);
}
