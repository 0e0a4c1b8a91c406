import courier from "../assets/markers/courier.png";
import dropOff from "../assets/markers/dropOff.png";
import pickup from "../assets/markers/pickup.png";

// Markers are images because Android crops markers that are views.
export const MARKER_IMAGES = { courier, pickup, dropOff };
