// Steps that the home, offer and delivery scenarios share. Each takes a scenario's argument.
import { postDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import { offsetPoint, TAOUYAH } from "@kolikry/server/test/support/places.js";
import { insertSampleHistory } from "./sampleHistory.js";

export const ACCEPT_URL = "**/offers/*/accept";
export const PICKUP = offsetPoint(TAOUYAH, { northMeters: 850, eastMeters: -150 });
export const DROP_OFF = offsetPoint(TAOUYAH, { northMeters: 2900, eastMeters: 1700 });

export async function openHome(context, courierValues) {
  const courier = await context.app.createCourier(courierValues);
  await insertSampleHistory(context, courier);
  await context.app.signIn(courier);
  return courier;
}

export async function goOnline({ app, t }) {
  await app.press(t("home.switchLabel"));
  await app.waitForText(t("home.status.online.title"));
}

export async function receiveOffer({ app, server, variant, t }) {
  await postDelivery(server, {
    pickup: PICKUP,
    dropOff: DROP_OFF,
    ...variant.deliveryValues,
  });
  await app.waitForText(t("offer.heading"));
}
