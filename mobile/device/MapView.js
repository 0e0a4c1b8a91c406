import { CONAKRY_CENTER } from "@kolikry/domain";
import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import NativeMap, { Marker, Polyline } from "react-native-maps";
import { GOOGLE_MAP_STYLE, MAP_COLORS, MAP_EDGE_PADDING, ROUTE_STYLES } from "../constants/map.js";
import { MARKER_IMAGES } from "../constants/markerImages.js";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CITY_REGION = { ...toCoordinate(CONAKRY_CENTER), latitudeDelta: 0.1, longitudeDelta: 0.1 };
const EDGE_PADDING = {
  top: MAP_EDGE_PADDING,
  right: MAP_EDGE_PADDING,
  bottom: MAP_EDGE_PADDING,
  left: MAP_EDGE_PADDING,
};

function toRegion({ north, south, east, west }) {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

/**
 * A map that fills its parent. Points are `{lat, lon}`.
 * - `markers`: `[{kind, point}]`, with a key of MARKER_IMAGES as `kind`. The last one is on top.
 * - `routes`: `[{kind, points}]`, with a key of ROUTE_STYLES as `kind`.
 * - `bounds`: what the camera fits whenever this object changes. Null leaves the camera as it is.
 * - `padding`: `{top, bottom}`, the dp that other views cover.
 * - `onPan`: called when a finger moves the map. Without it the map ignores touches.
 */
export default function MapView({ onPan, ...mapProps }) {
  // Google Maps crashes on mount without an API key.
  const isAvailable = Platform.OS !== "android" || Constants.expoConfig.extra.hasMapKey;
  return (
    <View aria-hidden style={[styles.background, !onPan && styles.inert]} onTouchMove={onPan}>
      {isAvailable && <ProviderMap {...mapProps} />}
    </View>
  );
}

function ProviderMap({ markers, routes, bounds, padding, isAnimated }) {
  const mapRef = useRef(null);
  const hasFittedRef = useRef(false);
  // Starting on `bounds` avoids downloading the tiles of the whole city first.
  const [initialRegion] = useState(bounds ? toRegion(bounds) : CITY_REGION);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const fitHeight = height - padding.top - padding.bottom - 2 * MAP_EDGE_PADDING;

  useEffect(() => {
    // Google Maps throws when asked to fit bounds into a view that has no room for them.
    if (!bounds || !isReady || fitHeight <= 0) return;
    const corners = [
      { latitude: bounds.north, longitude: bounds.east },
      { latitude: bounds.south, longitude: bounds.west },
    ];
    const animated = isAnimated && hasFittedRef.current;
    mapRef.current.fitToCoordinates(corners, { edgePadding: EDGE_PADDING, animated });
    hasFittedRef.current = true;
  }, [bounds, isReady, fitHeight, isAnimated]);

  return (
    <NativeMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Android applies the padding to a native map object that is null until `onMapReady`.
      mapPadding={isReady ? { left: 0, right: 0, ...padding } : undefined}
      mapType={Platform.select({ android: "standard", ios: "mutedStandard" })}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="light"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setIsReady(true)}
    >
      {routes.map(({ kind, points }) => (
        <Polyline
          key={kind}
          coordinates={points.map(toCoordinate)}
          lineCap="round"
          lineJoin="round"
          {...ROUTE_STYLES[kind]}
        />
      ))}
      {markers.map(({ kind, point }, index) => (
        <Marker
          key={kind}
          anchor={CENTER_ANCHOR}
          coordinate={toCoordinate(point)}
          image={MARKER_IMAGES[kind]}
          zIndex={index}
        />
      ))}
    </NativeMap>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, backgroundColor: MAP_COLORS.land },
  inert: { pointerEvents: "none" },
});
