import { MARKER_SIZES } from "@kolikry/dev/assets/markerSizes.js";
import roadsUrl from "@kolikry/dev/roads/sample.geojson";
import { CONAKRY_CENTER } from "@kolikry/domain";
import { MAP_COLORS, MAP_EDGE_PADDING, ROUTE_STYLES } from "@kolikry/mobile/constants/map.js";
import { MARKER_IMAGES } from "@kolikry/mobile/constants/markerImages.js";
import { useEffect, useState } from "react";
import { Image, StyleSheet, View } from "react-native";

const CITY_BOUNDS = {
  north: CONAKRY_CENTER.lat + 0.05,
  south: CONAKRY_CENTER.lat - 0.05,
  east: CONAKRY_CENTER.lon + 0.05,
  west: CONAKRY_CENTER.lon - 0.05,
};

// Scales are in pixels per degree.
const MIN_SCALE = 1200;
const REFERENCE_SCALE = 30_000;

// In drawing order. `width` is in pixels at REFERENCE_SCALE.
const ROAD_LAYERS = [
  { kind: "residential", width: 5, color: MAP_COLORS.road },
  { kind: "secondary", width: 10, color: MAP_COLORS.roadOutline },
  { kind: "primary", width: 14, color: MAP_COLORS.roadOutline },
  { kind: "secondary", width: 8, color: MAP_COLORS.road },
  { kind: "primary", width: 11, color: MAP_COLORS.road },
];

const geometryRequest = fetch(roadsUrl)
  .then((response) => response.json())
  .then(({ features }) => Object.fromEntries(features.map(toGeometryEntry)));

function toGeometryEntry({ properties, geometry }) {
  const lines = geometry.coordinates.map((line) => line.map(([lon, lat]) => ({ lat, lon })));
  return [properties.kind, lines];
}

/** Fits `bounds` into the uncovered part of the view. Near the equator a degree is about square. */
function createProjection({ north, south, east, west }, { width, height }, padding) {
  const visibleHeight = height - padding.top - padding.bottom;
  const fittingScale = Math.min(
    (width - 2 * MAP_EDGE_PADDING) / (east - west),
    (visibleHeight - 2 * MAP_EDGE_PADDING) / (north - south),
  );
  const scale = Math.max(MIN_SCALE, fittingScale);

  function projectPoint({ lat, lon }) {
    return [
      width / 2 + (lon - (east + west) / 2) * scale,
      padding.top + visibleHeight / 2 - (lat - (north + south) / 2) * scale,
    ];
  }

  function projectLines(lines) {
    return lines.map((points) => `M${points.map(projectPoint).join("L")}`).join("");
  }

  return { scale, projectPoint, projectLines };
}

/** Stands in for mobile/device/MapView.js in a browser. It draws the sample roads and cannot pan. */
export default function PreviewMapView({ markers, routes, bounds, padding }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [geometry, setGeometry] = useState(null);
  const projection = createProjection(bounds ?? CITY_BOUNDS, size, padding);

  useEffect(() => {
    geometryRequest.then(setGeometry);
  }, []);

  return (
    <View aria-hidden style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg width="100%" height="100%" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {geometry && <Basemap geometry={geometry} projection={projection} />}
        {routes.map(({ kind, points }) => (
          <path
            key={kind}
            d={projection.projectLines([points])}
            stroke={ROUTE_STYLES[kind].strokeColor}
            strokeDasharray={ROUTE_STYLES[kind].lineDashPattern}
            strokeWidth={ROUTE_STYLES[kind].strokeWidth}
          />
        ))}
      </svg>
      {markers.map(({ kind, point }) => (
        <Marker key={kind} kind={kind} center={projection.projectPoint(point)} />
      ))}
    </View>
  );
}

function Basemap({ geometry, projection }) {
  const widthRatio = (projection.scale / REFERENCE_SCALE) ** 0.75;
  return (
    <>
      <path d={projection.projectLines(geometry.land)} fill={MAP_COLORS.land} />
      {ROAD_LAYERS.map(({ kind, width, color }) => (
        <path
          key={`${kind}-${color}`}
          d={projection.projectLines(geometry[kind])}
          stroke={color}
          strokeWidth={width * widthRatio}
        />
      ))}
    </>
  );
}

function Marker({ kind, center: [x, y] }) {
  const size = MARKER_SIZES[kind];
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return <Image source={MARKER_IMAGES[kind]} style={[styles.marker, frame]} />;
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: "hidden", backgroundColor: MAP_COLORS.water },
  marker: { position: "absolute" },
});
