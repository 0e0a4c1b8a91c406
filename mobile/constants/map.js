import { COLORS } from "./theme.js";

export const MAP_COLORS = {
  land: "#E8EAEC",
  water: "#CBE3F3",
  road: COLORS.surface,
  roadOutline: "#D5D7DB",
};

/** Space in dp around fitted bounds, which keeps a marker on their edge in view. */
export const MAP_EDGE_PADDING = 32;

export const ROUTE_STYLES = {
  approach: { strokeColor: COLORS.text, strokeWidth: 4, lineDashPattern: [1, 8] },
  toPickup: { strokeColor: COLORS.text, strokeWidth: 5 },
  trip: { strokeColor: COLORS.brand, strokeWidth: 5 },
};

// Landmark names stay, without their icons, because addresses in Conakry refer to them.
export const GOOGLE_MAP_STYLE = [
  { elementType: "geometry", stylers: [{ color: MAP_COLORS.land }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: COLORS.textMuted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: COLORS.surface }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: MAP_COLORS.road }] },
  {
    featureType: "road.highway",
    elementType: "geometry.stroke",
    stylers: [{ color: MAP_COLORS.roadOutline }],
  },
  { featureType: "transit", stylers: [{ visibility: "off" }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: MAP_COLORS.water }] },
];
