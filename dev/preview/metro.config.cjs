/* global __dirname */
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// PreviewMapView fetches the sample road network.
config.resolver.assetExts.push("geojson");

module.exports = config;
