/** Returns the courier's current offer, or else their last one, which is then stale. */
export async function readOffer(courier) {
  const { body } = await courier.api.get("/offers/current");
  if (body.offer) courier.lastOffer = body.offer;
  return courier.lastOffer;
}
