export function getPickupPoint(delivery) {
  return { lat: delivery.pickupLat, lon: delivery.pickupLon };
}

export function getDropPoint(delivery) {
  return { lat: delivery.dropLat, lon: delivery.dropLon };
}
