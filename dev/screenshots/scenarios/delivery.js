import { POSITION_INTERVAL_MS } from "@kolikry/domain";
import { cancelDeliveryAsReviewer } from "@kolikry/server/test/support/operationsFixtures.js";
import polyline from "@mapbox/polyline";
import { ACCEPT_URL, DROP_OFF, goOnline, openHome, PICKUP, receiveOffer } from "../shiftSteps.js";

function moveCourier({ page }, point) {
  return page.evaluate((position) => window.device.location.moveTo(position), point);
}

function getTripMidpoint({ tripPolyline }) {
  const points = polyline.decode(tripPolyline);
  const [lat, lon] = points[Math.floor(points.length / 2)];
  return { lat, lon };
}

/** Returns the delivery as the phone receives it. */
async function acceptOffer(context) {
  const { app, page, t } = context;
  await receiveOffer(context);
  const [response] = await Promise.all([
    page.waitForResponse(ACCEPT_URL),
    app.press(t("offer.accept")),
  ]);
  await app.waitForText(t("delivery.steps.at_pickup"));
  return response.json();
}

async function startDelivery(context) {
  await openHome(context);
  await goOnline(context);
  return acceptOffer(context);
}

async function collectParcel({ app, t }) {
  await app.press(t("delivery.steps.at_pickup"));
  await app.press(t("delivery.steps.picked_up"));
  await app.waitForText(t("delivery.steps.delivered"));
}

export default {
  async "delivery-steps"(context) {
    const { app, t } = context;
    const delivery = await startDelivery(context);
    await app.saveScreenshot("delivery-to-pickup");
    await app.press(t("delivery.steps.at_pickup"));
    await moveCourier(context, PICKUP);
    await app.saveScreenshot("delivery-at-pickup");
    await app.press(t("delivery.steps.picked_up"));
    await moveCourier(context, getTripMidpoint(delivery));
    await app.saveScreenshot("delivery-to-customer");
    await moveCourier(context, DROP_OFF);
    await app.press(t("delivery.steps.delivered"));
    await app.saveScreenshot("delivery-confirmation");
    await app.press(t("delivery.confirmation.confirm"));
    await app.waitForText(t("delivery.completed.credited"));
    await app.saveScreenshot("completion");
  },

  async "delivery-queued"(context) {
    const { app, t } = context;
    await startDelivery(context);
    await app.setOffline(true);
    await collectParcel(context);
    await app.saveScreenshot("delivery-steps-queued");
    await app.press(t("delivery.steps.delivered"));
    await app.press(t("delivery.confirmation.confirm"));
    await app.waitForText(t("delivery.completed.queued"));
    await app.saveScreenshot("completion-queued");
  },

  async "delivery-problem"(context) {
    const { app, t } = context;
    await startDelivery(context);
    await app.press(t("delivery.problem.button"));
    await app.saveScreenshot("delivery-problem-reasons");
    await app.press(t("delivery.reasons.merchant_closed"));
    await app.press(t("delivery.problem.confirm"));
    await app.saveScreenshot("completion-problem");
  },

  async "delivery-return-parcel"(context) {
    const { app, t } = context;
    await startDelivery(context);
    await collectParcel(context);
    await moveCourier(context, DROP_OFF);
    await app.press(t("delivery.problem.button"));
    await app.press(t("delivery.reasons.customer_unreachable"));
    await app.waitForText(t("delivery.problem.confirmTitle"));
    await app.saveScreenshot("delivery-problem-confirmation");
    await app.press(t("delivery.problem.confirm"));
    await app.saveScreenshot("completion-return-parcel");
    await app.press(t("delivery.returnParcel.done"));
    await app.saveScreenshot("completion-return-confirmation");
  },

  async "delivery-cancelled-by-operations"(context) {
    const { app, server, t } = context;
    const firstDelivery = await startDelivery(context);
    await cancelDeliveryAsReviewer(server, firstDelivery.id);
    await app.waitForText(t("delivery.ended.cancelled.title"));
    await app.saveScreenshot("completion-cancelled");
    await app.press(t("common.continue"));

    const secondDelivery = await acceptOffer(context);
    await collectParcel(context);
    await moveCourier(context, DROP_OFF);
    await cancelDeliveryAsReviewer(server, secondDelivery.id);
    await app.waitForText(t("delivery.returnParcel.title"));
    await app.saveScreenshot("completion-cancelled-with-parcel");
  },

  async "delivery-faults"(context) {
    const { app, page, t } = context;
    await startDelivery(context);
    await page.evaluate(() => {
      window.device.location.problem = "location_disabled";
    });
    await app.advanceClocks(POSITION_INTERVAL_MS);
    await app.waitForText(t("home.notices.location_disabled.title"));
    await app.saveScreenshot("delivery-gps-off");
    await app.refuseRequests("**/deliveries/*/step", "invalid_step");
    await app.press(t("delivery.steps.at_pickup"));
    await app.waitForText(t("delivery.ended.refused.title"));
    await app.saveScreenshot("completion-step-refused");
  },
};
