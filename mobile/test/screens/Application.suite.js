import { addDays, DAY_MS, DOCUMENT_KINDS, MAX_NAME_LENGTH, toConakryDate } from "@kolikry/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { buildCourier, buildDocument, buildDraftCourier } from "../support/fixtures.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { testOnAndroid } from "../support/testOnAndroid.js";
import {
  enterText,
  performAction,
  pressButton,
  pressControl,
  pressHardwareBack,
} from "../support/userActions.js";

const UPLOAD_ROUTE = "POST /documents";
const SUBMIT_ROUTE = "POST /courier/submit";
const ALL_DOCUMENTS = DOCUMENT_KINDS.map((kind) => buildDocument({ kind, state: "uploaded" }));

const renderEmptyForm = () => renderApp({ courier: buildDraftCourier() });

/** Renders step `stepNumber` of a draft whose fields are all valid. */
async function renderStep(stepNumber, overrides) {
  const app = await renderApp({
    courier: buildCourier({ status: "draft", documents: [], ...overrides }),
  });
  for (let step = 1; step < stepNumber; step += 1) await pressButton("Continue");
  return app;
}

async function pickExpiryDate(date) {
  await pressButton("Licence expiry date");
  await performAction(() => fireEvent.changeText(screen.getByTestId("date-picker"), date));
}

function expectStep(stepNumber) {
  expect(screen.getByLabelText(`Step ${stepNumber} of 3`)).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T14:30:00Z") }));

describe("the form", () => {
  test("Continue names each missing field", async () => {
    await renderEmptyForm();
    await pressButton("Continue");
    for (const message of [
      "Enter your full name.",
      "Choose your vehicle.",
      "Enter your plate number.",
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  test("an error disappears when its field is corrected", async () => {
    await renderEmptyForm();
    await pressButton("Continue");
    await enterText("Full name", "Fanta Sylla");
    expect(screen.queryByText("Enter your full name.")).toBeNull();
  });

  test("a name over the limit is refused with the limit", async () => {
    await renderStep(1);
    await enterText("Full name", "a".repeat(MAX_NAME_LENGTH + 1));
    await pressButton("Continue");
    expect(screen.getByText("Use 100 characters at most.")).toBeOnTheScreen();
  });

  test("a bicycle is saved without the plate typed earlier", async () => {
    const { server } = await renderStep(1);
    await pressControl("radio", "Bicycle");
    await pressButton("Continue");
    expect(server.state.courier).toMatchObject({ vehicleType: "bicycle", plate: null });
  });

  test("a half-typed number shows no error before Continue", async () => {
    await renderStep(2);
    await enterText("Mobile Money number", "622");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a missing date closes the keyboard, which could hide its error", async () => {
    await renderStep(2, { licenceExpiry: null });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await pressButton("Continue");
    expect(screen.getByText("Choose the date on your licence.")).toBeOnTheScreen();
    expect(dismissKeyboard).toHaveBeenCalled();
    dismissKeyboard.mockRestore();
  });

  test("a past expiry date blocks the application", async () => {
    await renderStep(2);
    await pickExpiryDate(addDays(toConakryDate(Date.now()), -1));
    await pressButton("Continue");
    expect(screen.getByText(/This licence has expired/)).toBeOnTheScreen();
    expectStep(2);
  });

  test("the picked expiry date is shown", async () => {
    await renderStep(2);

    await pickExpiryDate("2090-01-01");

    expect(getButton("Licence expiry date")).toHaveAccessibilityValue({ text: "1 January 2090" });
  });

  test("the picked expiry date is saved unchanged", async () => {
    const { server } = await renderStep(2);

    await pickExpiryDate("2090-01-01");
    await pressButton("Continue");

    expect(server.state.courier.licenceExpiry).toBe("2090-01-01");
  });

  test("typed text survives the app being killed", async () => {
    const { restartApp } = await renderStep(2);
    await enterText("Licence number", "GN-99");
    await restartApp();
    expect(screen.getByLabelText("Licence number")).toHaveDisplayValue("GN-99");
  });

  test("going back keeps the fields of both steps", async () => {
    await renderStep(2);
    await enterText("Licence number", "GN-99");
    await pressButton("Back");
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Mamadou Diallo");
    await pressButton("Continue");
    expect(screen.getByLabelText("Licence number")).toHaveDisplayValue("GN-99");
  });

  test("an incomplete later step does not block an earlier one", async () => {
    await renderStep(2, { licenceNumber: null });
    await pressButton("Continue");
    await pressButton("Back");
    await pressButton("Continue");
    expectStep(2);
  });

  testOnAndroid("the back button goes one step back", async () => {
    await renderStep(3);
    await pressHardwareBack();
    expectStep(2);
  });
});

describe("a document slot", () => {
  test("is busy while the photo is being compressed", async () => {
    const { device } = await renderStep(3);
    device.photos.encodeJpeg = () => new Promise(() => {});
    await pressButton("ID document: Gallery");
    expect(screen.getByText("Uploading… 0%")).toBeOnTheScreen();
  });

  test("shows the upload's progress", async () => {
    const { server } = await renderStep(3);
    server.holdResponses(UPLOAD_ROUTE);
    await pressButton("ID document: Gallery");
    await performAction(() => server.getRequests(UPLOAD_ROUTE)[0].reportProgress(0.64));
    expect(screen.getByText("Uploading… 64%")).toBeOnTheScreen();
  });

  test("retries a failed upload without a new photo", async () => {
    const { server, device } = await renderStep(3);
    server.refuseRequests(UPLOAD_ROUTE, "service_unavailable");
    await pressButton("Your photo: Camera");
    server.restoreRoute(UPLOAD_ROUTE);
    await pressButton("Your photo: Try again");
    expect(screen.getByText("Uploaded")).toBeOnTheScreen();
    expect(device.photos.requests).toHaveLength(1);
  });

  test("replaces an uploaded photo", async () => {
    const { server } = await renderStep(3, { documents: ALL_DOCUMENTS });
    await pressButton("ID document: Replace");
    await pressButton("ID document: Camera");
    expect(server.getRequests(UPLOAD_ROUTE)[0].body.get("kind")).toBe("id_card");
  });

  test("links to the settings when the camera is denied", async () => {
    const { device } = await renderStep(3);
    device.photos.isCameraAllowed = false;
    await pressButton("ID document: Camera");
    await pressButton("Open settings");
    expect(device.links.opened).toEqual(["app-settings"]);
  });

  test("asks a cyclist for the bicycle instead of a registration card", async () => {
    await renderStep(3, { vehicleType: "bicycle", plate: null });
    expect(screen.getByText("Bicycle and licence")).toBeOnTheScreen();
  });

  test("receives its photo after the app was killed behind the camera", async () => {
    const { device, restartApp } = await renderStep(3);
    device.photos.nextUri = new Promise(() => {});
    await pressButton("Your photo: Camera");
    device.photos.pendingUri = "file:///cache/selfie.jpg";
    await restartApp();
    expect(getButton("Your photo: Replace")).toBeOnTheScreen();
  });
});

describe("Submit", () => {
  test("sends a complete application for review", async () => {
    const { server } = await renderEmptyForm();
    await enterText("Full name", " Fanta  Sylla ");
    await pressControl("radio", "Car");
    await enterText("Plate number", "rc 1234 ab");
    await pressButton("Continue");
    await enterText("Licence number", "gn-77");
    await pickExpiryDate("2090-05-01");
    await pressControl("radio", "Wave");
    await pressButton("Use 622 12 34 56");
    await pressButton("Continue");
    await pressButton("ID document: Camera");
    await pressButton("Registration and licence: Gallery");
    await pressButton("Your photo: Camera");
    await pressButton("Submit");

    expect(screen.getByText(/usually within 48 h/)).toBeOnTheScreen();
    expect(server.state.courier).toMatchObject({
      fullName: "Fanta Sylla",
      vehicleType: "car",
      plate: "RC 1234 AB",
      licenceNumber: "GN-77",
      licenceExpiry: "2090-05-01",
      momoOperator: "wave",
      momoNumber: "+224622123456",
    });
  });

  test("names the missing photo", async () => {
    const { server } = await renderStep(3, { documents: ALL_DOCUMENTS.slice(0, 2) });
    await pressButton("Submit");
    expect(screen.getByText("Photo still needed: Your photo.")).toBeOnTheScreen();
    expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  test("is refused while a replacement photo is uploading", async () => {
    const { server } = await renderStep(3, { documents: ALL_DOCUMENTS });
    server.holdResponses(UPLOAD_ROUTE);
    await pressButton("ID document: Replace");
    await pressButton("ID document: Camera");
    await pressButton("Submit");
    expect(screen.getByText("Wait until your photos have been uploaded.")).toBeOnTheScreen();
  });

  test("shows a failure and can be repeated", async () => {
    const { server } = await renderStep(3, { documents: ALL_DOCUMENTS });
    server.failRequests(SUBMIT_ROUTE, "timeout");
    await pressButton("Submit");
    expect(screen.getByText("The network is too slow. Try again.")).toBeOnTheScreen();
    server.restoreRoute(SUBMIT_ROUTE);
    await pressButton("Submit");
    expect(screen.getByText("Under review")).toBeOnTheScreen();
  });

  test("returns to the date when the licence has expired since it was entered", async () => {
    await renderStep(3, { documents: ALL_DOCUMENTS, licenceExpiry: toConakryDate(Date.now()) });
    jest.setSystemTime(Date.now() + DAY_MS);
    await pressButton("Submit");
    expect(screen.getByText(/This licence has expired/)).toBeOnTheScreen();
  });

  test("returns to the date when only the server's clock finds the licence expired", async () => {
    const { server } = await renderStep(3, { documents: ALL_DOCUMENTS });
    server.refuseRequests(SUBMIT_ROUTE, "licence_expired");
    await pressButton("Submit");
    expect(screen.getByText(/This licence has expired/)).toBeOnTheScreen();
  });
});
