// Each action first waits for its control, because the server answers in real time.
import { pressAfterTapGuard } from "@kolikry/mobile/test/support/pressAfterTapGuard.js";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

export async function pressButton(name) {
  await screen.findByRole("button", { name, disabled: false });
  await pressAfterTapGuard(name);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function waitForField(label) {
  return screen.findByLabelText(label);
}

export async function enterText(label, text) {
  fireEvent.changeText(await waitForField(label), text);
}

/** Fills in the two steps of the application that precede the documents. */
export async function enterApplication({ licenceExpiry }) {
  await enterText("Full name", "Mamadou Camara");
  await pressControl("radio", "Motorbike");
  await enterText("Plate number", "RC 4821 AB");
  await pressButton("Continue");
  await enterText("Licence number", "A 0458213");
  await pressButton("Licence expiry date");
  fireEvent.changeText(await screen.findByTestId("date-picker"), licenceExpiry);
  await pressControl("radio", "Orange Money");
  await enterText("Mobile Money number", "622123456");
  await pressButton("Continue");
}

export async function uploadPhotos(slotTitles) {
  for (const title of slotTitles) await pressButton(`${title}: Camera`);
  await waitFor(() => expect(screen.getAllByText("Uploaded")).toHaveLength(slotTitles.length));
}

export async function goOnline() {
  await pressControl("switch", "Online mode");
  await screen.findByText("You are online");
}
