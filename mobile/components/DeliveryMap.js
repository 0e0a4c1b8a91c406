import { useMemo } from "react";
import { useDeviceComponents } from "../hooks/useDeviceComponents.js";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { getBounds } from "../utils/mapBounds.js";
import { getDeliveryLayers } from "../utils/mapLayers.js";

const NO_PADDING = { top: 0, bottom: 0 };

/**
 * Fills its parent with one `leg` of `delivery` and, if given, the courier's `position`. The camera
 * fits both unless `isPanned`.
 */
export function DeliveryMap({
  delivery,
  leg,
  position,
  padding = NO_PADDING,
  isPanned = false,
  onPan,
}) {
  const { MapView } = useDeviceComponents();
  const isMotionReduced = useReducedMotion();

  const { markers, routes, bounds } = useMemo(() => {
    const layers = getDeliveryLayers(delivery, leg, position);
    if (position) layers.markers.push({ kind: "courier", point: position });
    const points = [
      ...layers.markers.map((marker) => marker.point),
      ...layers.routes.flatMap((route) => route.points),
    ];
    return { ...layers, bounds: getBounds(points) };
  }, [delivery, leg, position]);

  return (
    <MapView
      markers={markers}
      routes={routes}
      bounds={isPanned ? null : bounds}
      padding={padding}
      isAnimated={!isMotionReduced}
      onPan={onPan}
    />
  );
}
