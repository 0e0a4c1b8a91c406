import { ErrorBoundary } from "../../components/ErrorBoundary.js";
import { renderWithServices } from "../support/renderWithServices.js";
import { pressButton } from "../support/userActions.js";

function FailingComponent() {
  throw new Error("Rendering failed.");
}

test("a rendering error offers a restart", async () => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
  const { device } = await renderWithServices(
    <ErrorBoundary>
      <FailingComponent />
    </ErrorBoundary>,
  );
  await pressButton("Restart the app");
  expect(device.system.restartCount).toBe(1);
});
