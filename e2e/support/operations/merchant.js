import { buildDeliveryRequest } from "@kolikry/server/test/support/deliveryFixtures.js";
import { readOffer } from "./readOffer.js";

export async function createDelivery({ model, merchant, point }) {
  const request = buildDeliveryRequest({ pickup: point });
  const response = await merchant.api.post("/merchant/deliveries", request);
  model.recordWrite(`order ${request.externalId} created`, response);
  return response;
}

export async function cancelAsMerchant({ model, merchant, courier }) {
  const offer = await readOffer(courier);
  if (!offer) return null;
  const response = await merchant.api.post(`/merchant/deliveries/${offer.delivery.id}/cancel`);
  const effect = `delivery ${offer.delivery.id} cancelled by merchant`;
  model.recordWrite(effect, response, ({ cancelledBy }) => cancelledBy === "merchant");
  return response;
}
