import { CODE_RESEND_DELAY_MS } from "@kolikry/domain";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { buildDraftCourier, VALID_CODE } from "../support/fixtures.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { advanceTime } from "../support/systemEvents.js";
import { enterText, performAction, pressButton, pressControl } from "../support/userActions.js";

const CODE_ROUTE = "POST /auth/code";
const VERIFY_ROUTE = "POST /auth/verify";
const CODE_LABEL = "6-digit code";

async function renderPhoneEntry(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await pressButton("Start");
  return app;
}

async function sendCode(phone = "622123456") {
  await enterText("Phone number", phone);
  await pressButton("Send code");
}

async function renderCodeEntry(options) {
  const app = await renderPhoneEntry(options);
  await sendCode();
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe("Welcome", () => {
  test("the language switch translates the screen", async () => {
    await renderApp({ isSignedIn: false });
    await pressControl("radio", "Français");
    expect(getButton("Commencer")).toBeOnTheScreen();
  });

  test("says why a courier was signed out", async () => {
    const { server } = await renderApp();
    await performAction(server.endSession);
    expect(screen.getByText("You have been signed out")).toBeOnTheScreen();
  });
});

describe("Phone entry", () => {
  test.each([
    ["6221234", /Enter the 9 digits/],
    ["+33 6 22 12 34 56", /not a Guinean mobile number/],
  ])("refuses %s inline and sends no code", async (phone, expectedMessage) => {
    const { server } = await renderPhoneEntry();
    await sendCode(phone);
    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(server.getRequests(CODE_ROUTE)).toEqual([]);
  });

  test("sends a pasted number in E.164", async () => {
    const { server } = await renderPhoneEntry();
    await sendCode("(+224) 622.12.34.56");
    expect(server.getRequests(CODE_ROUTE)).toMatchObject([{ body: { phone: "+224622123456" } }]);
  });

  test("a second tap while sending requests no second code", async () => {
    const { server } = await renderPhoneEntry();
    server.holdResponses(CODE_ROUTE);
    await sendCode();
    await pressButton("Send code");
    expect(server.getRequests(CODE_ROUTE)).toHaveLength(1);
  });

  test("a rate limit says how long to wait", async () => {
    const { server } = await renderPhoneEntry();
    server.refuseRequests(CODE_ROUTE, "rate_limited", { retryAfterSeconds: 1441 });
    await sendCode();
    expect(screen.getByText("Too many requests. Try again in 25 min.")).toBeOnTheScreen();
  });

  test("an SMS failure offers support", async () => {
    const { server, device } = await renderPhoneEntry();
    server.refuseRequests(CODE_ROUTE, "sms_unavailable");
    await sendCode();
    await pressButton("Contact support");
    expect(device.mail.drafts).toHaveLength(1);
  });

  test("a code sent a moment ago can still be entered", async () => {
    const { server } = await renderPhoneEntry();
    server.refuseRequests(CODE_ROUTE, "resend_too_soon", { retryAfterSeconds: 42 });
    await sendCode();
    expect(screen.getByText("Resend the code in 0:42")).toBeOnTheScreen();
  });
});

describe("Code entry", () => {
  test("the sixth digit takes an approved courier to Home", async () => {
    await renderCodeEntry();
    await enterText(CODE_LABEL, VALID_CODE);
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a new courier gets an empty application", async () => {
    await renderCodeEntry({ courier: buildDraftCourier() });
    await enterText(CODE_LABEL, VALID_CODE);
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("");
  });

  test("the field asks the system for SMS autofill", async () => {
    await renderCodeEntry();
    const expectedHint = Platform.select({ android: "sms-otp", ios: "one-time-code" });
    expect(screen.getByLabelText(CODE_LABEL)).toHaveProp("autoComplete", expectedHint);
  });

  test("an incomplete code uses no attempt", async () => {
    const { server } = await renderCodeEntry();
    await enterText(CODE_LABEL, "1234");
    await pressButton("Continue");
    expect(screen.getByText("Enter the 6 digits from the SMS.")).toBeOnTheScreen();
    expect(server.getRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test("a wrong code is cleared, with the remaining attempts", async () => {
    const { server } = await renderCodeEntry();
    server.refuseRequests(VERIFY_ROUTE, "invalid_code", { remainingAttemptCount: 4 });
    await enterText(CODE_LABEL, "000000");
    expect(screen.getByText("Wrong code. 4 attempts left.")).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
  });

  test("after a timeout, Continue retries the same code", async () => {
    const { server } = await renderCodeEntry();
    server.failRequests(VERIFY_ROUTE, "timeout");
    await enterText(CODE_LABEL, VALID_CODE);
    server.restoreRoute(VERIFY_ROUTE);
    await pressButton("Continue");
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test.each([
    ["code_expired", {}],
    ["too_many_attempts", {}],
    ["invalid_code", { remainingAttemptCount: 0 }],
  ])("after %s %j, a new code signs in", async (errorCode, details) => {
    const { server } = await renderCodeEntry();
    await advanceTime(CODE_RESEND_DELAY_MS);
    server.refuseRequests(VERIFY_ROUTE, errorCode, details);
    await enterText(CODE_LABEL, "000000");
    expect(screen.getByRole("alert")).toHaveTextContent(/Ask for a new/);

    server.restoreRoute(VERIFY_ROUTE);
    await pressButton("Resend the code");
    await enterText(CODE_LABEL, VALID_CODE);
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a code cannot be resent during the countdown", async () => {
    await renderCodeEntry();
    await advanceTime(CODE_RESEND_DELAY_MS / 2);
    expect(screen.getByText("Resend the code in 0:30")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Resend the code" })).toBeNull();
  });

  test("changing the number keeps what was typed", async () => {
    await renderCodeEntry();
    await pressButton("Change the number");
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("622 12 34 56");
  });
});
