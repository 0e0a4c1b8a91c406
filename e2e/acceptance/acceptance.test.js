import { OFFER_TIMEOUT_MS } from "@kolikry/domain";
import { FOUR_KILOMETERS_FROM_TAOUYAH, KIPE } from "@kolikry/server/test/support/places.js";
import { screen, waitFor } from "@testing-library/react-native";
import { setUpTestSystem } from "./testSystem.js";
import {
  enterApplication,
  enterText,
  goOnline,
  pressButton,
  pressControl,
  uploadPhotos,
} from "./userActions.js";

const FUTURE_DATE = "2099-12-31";
const FOUR_KILOMETER_DELIVERY = {
  dropOff: FOUR_KILOMETERS_FROM_TAOUYAH,
  pickupAddress: "Taouyah, en face du marché",
  dropAddress: "Kipé, derrière le lycée",
};

const { launchApp, signIn, acceptOfferAs, listOpenWithdrawals, callFixture } = setUpTestSystem();

function createCourier(values) {
  return callFixture("createCourier", { locale: "en", licenceExpiry: FUTURE_DATE, ...values });
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectBalance(amount) {
  return waitFor(() =>
    expect(screen.getByRole("summary")).toHaveTextContent(`Available balance${amount}`),
  );
}

/** Returns the element that a screen reader announces together with `text`. */
function getRow(text) {
  let element = screen.getByText(text);
  while (element.type !== "View" || !element.props.accessible) element = element.parent;
  return element;
}

async function openWithdrawalForm(balanceGnf) {
  const courier = await createCourier();
  await callFixture("createEndedDelivery", courier.id, { earningGnf: balanceGnf });
  await signIn(courier);
  await pressControl("tab", "Wallet");
  await pressButton("Withdraw");
}

async function receiveOffer(deviceOptions) {
  await signIn(await createCourier(), deviceOptions);
  await goOnline();
  await callFixture("postDelivery", FOUR_KILOMETER_DELIVERY);
}

test("1. an invalid number shows an inline error and sends no code", async () => {
  const smsBefore = await callFixture("listSms");
  await launchApp();
  await pressButton("Start");
  await enterText("Phone number", "522123456");
  await pressButton("Send code");

  await expectText(/This is not a Guinean mobile number/);
  expect(await callFixture("listSms")).toEqual(smsBefore);
});

test("2. a new number with a valid code opens an empty application", async () => {
  await signIn({ phone: "+224620000002" });

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("");
  expect(screen.queryByDisplayValue(/./)).toBeNull();
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
});

test("3. a past licence expiry blocks the submission with a message", async () => {
  await signIn({ phone: "+224620000003" });
  await enterApplication({ licenceExpiry: "2020-01-31" });

  await expectText(/This licence has expired/);
  expect(screen.queryByRole("button", { name: "Submit" })).toBeNull();
});

test("4. a complete submission is pending, with the 48 h note", async () => {
  await signIn({ phone: "+224620000004" });
  await enterApplication({ licenceExpiry: FUTURE_DATE });
  await uploadPhotos(["ID document", "Registration and licence", "Your photo"]);
  await pressButton("Submit");

  await expectText("Under review");
  await expectText(/usually within 48 h/);
});

test("5. a refused selfie is the only flagged document, and resubmitting makes it pending", async () => {
  const courier = await createCourier({ status: "pending" });
  await signIn(courier);
  await expectText("Under review");
  await callFixture("reviewApplication", courier.id, {
    verdict: "rejected",
    reason: "Photo floue",
    refusedDocuments: [{ kind: "selfie" }],
  });

  await expectText("Your application was rejected.");
  expect(getRow("Your photo")).toHaveTextContent(/Refused/);
  expect(screen.getAllByText("Accepted")).toHaveLength(2);

  await pressButton("Fix and resubmit");
  await uploadPhotos(["Your photo"]);
  await pressButton("Submit");
  await expectText("Under review");
});

test("6. the switch tells a pending courier that the account is under review", async () => {
  await signIn(await createCourier({ status: "pending" }));
  await pressButton("Explore the app");
  await pressControl("switch", "Online mode");

  await expectText(/account under review/);
  expect(screen.getByRole("switch")).not.toBeChecked();
});

test("7. with location denied, the switch stays off and a settings link is shown", async () => {
  await signIn(await createCourier(), { locationProblem: "location_denied" });
  await pressControl("switch", "Online mode");

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  expect(screen.getByRole("switch")).not.toBeChecked();
});

test("8. an offer shows its earning and addresses, and expires after 30 s", async () => {
  await receiveOffer();
  await expectText("16 000 GNF");
  await expectText(FOUR_KILOMETER_DELIVERY.pickupAddress);
  await expectText(FOUR_KILOMETER_DELIVERY.dropAddress);

  await callFixture("advanceClock", OFFER_TIMEOUT_MS);
  await expectText("Offer expired");
  await waitFor(() => expect(screen.queryByText("Offer expired")).not.toBeOnTheScreen());
  await expectText("You are online");
});

test("9. delivering a 4 km trip from a balance of 0 gives 16,000 GNF and a count of 1", async () => {
  await receiveOffer();
  for (const label of [
    "Accept",
    "Arrived at pickup",
    "Picked up",
    "Delivered",
    "Confirm delivery",
  ]) {
    await pressButton(label);
  }
  await expectText("added to your wallet");
  await pressButton("Continue");
  await pressControl("tab", "Wallet");

  await expectBalance("16 000 GNF");
  await expectText("earned in 1 delivery");
});

test("10. withdrawing 4,000 GNF is refused with the minimum of 5,000", async () => {
  await openWithdrawalForm(4000);
  await enterText("Amount in GNF", "4000");
  await pressButton("Continue");

  await expectText("The minimum withdrawal is 5 000 GNF.");
  expect(await listOpenWithdrawals()).toEqual([]);
});

test("11. a withdrawal of 10,000 GNF is pending, and is reversed when it fails", async () => {
  await openWithdrawalForm(16_000);
  await enterText("Amount in GNF", "10000");
  await pressButton("Withdraw 10 000 GNF");
  await pressButton("Confirm withdrawal");
  await pressButton("Back to wallet");
  await expectBalance("6 000 GNF");
  await expectText("Pending");

  const [withdrawal] = await listOpenWithdrawals();
  await callFixture("settleWithdrawal", withdrawal.id, {
    state: "failed",
    reason: "Compte inactif",
  });
  await expectBalance("16 000 GNF");
  expect(await screen.findByRole("button", { name: "Reversal" })).toHaveTextContent(/\+10 000/);
});

test("12. the second of two couriers who accept a delivery sees that it is no longer available", async () => {
  const firstCourier = await callFixture("createOnlineCourier", KIPE);
  // The server offers a delivery to one courier at a time, so the race needs a delayed accept.
  async function beforeRequest({ url }) {
    if (!url.endsWith("/accept")) return;
    await callFixture("advanceClock", OFFER_TIMEOUT_MS);
    await acceptOfferAs(firstCourier);
  }
  await receiveOffer({ beforeRequest });
  await pressButton("Accept");

  await expectText("Delivery no longer available");
});
