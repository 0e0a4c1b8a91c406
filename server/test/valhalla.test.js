import assert from "node:assert/strict";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, it } from "node:test";
import { createValhallaEngine } from "../src/adapters/valhalla.js";
import { createLocalConfig } from "./support/localConfig.js";
import { KIPE, MADINA, OPEN_SEA, TAOUYAH } from "./support/places.js";

const config = createLocalConfig();
const engine = await createValhallaEngine(config);

async function createTemporaryDirectory(context) {
  const directory = await mkdtemp(path.join(tmpdir(), "kolikry-tiles-"));
  context.after(() => rm(directory, { recursive: true }));
  return directory;
}

function roundMatrix(matrix) {
  return matrix.map((row) => row.map((meters) => meters && Math.round(meters / 10) * 10));
}

describe("findRoute", () => {
  it("returns the road distance in metres", async () => {
    const { distanceMeters } = await engine.findRoute(KIPE, TAOUYAH);

    assert.equal(Math.round(distanceMeters), 3919);
  });

  it("returns a polyline of precision 5 that starts at the origin", async () => {
    const { polyline } = await engine.findRoute(TAOUYAH, KIPE);

    assert.match(polyline, /^g\|my@pjkrA/); // 9.57908, -13.66201: the nearest point on a road
  });

  it("returns 0 m between two equal points", async () => {
    assert.equal((await engine.findRoute(KIPE, KIPE)).distanceMeters, 0);
  });

  it("returns null for a point over 500 m from a road", async () => {
    assert.equal(await engine.findRoute(OPEN_SEA, TAOUYAH), null);
  });

  it("returns null for the point 0,0 of a failed GPS fix", async () => {
    assert.equal(await engine.findRoute({ lat: 0, lon: 0 }, TAOUYAH), null);
  });
});

describe("calculateMatrix", () => {
  it("returns one row of metres per origin", async () => {
    const matrix = await engine.calculateMatrix([KIPE, MADINA], [TAOUYAH]);

    assert.deepEqual(roundMatrix(matrix), [[3920], [6200]]);
  });

  it("returns null for an off-road origin and still routes the others", async () => {
    const matrix = await engine.calculateMatrix([KIPE, OPEN_SEA, MADINA], [TAOUYAH]);

    assert.deepEqual(roundMatrix(matrix), [[3920], [null], [6200]]);
  });
});

describe("the tile cache", () => {
  it("holds one build when two engines start at once", async (context) => {
    const tileCacheDirectory = await createTemporaryDirectory(context);
    const startEngine = () => createValhallaEngine({ ...config, tileCacheDirectory });

    await Promise.all([startEngine(), startEngine()]);

    assert.equal((await readdir(tileCacheDirectory)).length, 1);
  });

  it("refuses a file that is not an OSM extract, and names it", async (context) => {
    const tileCacheDirectory = await createTemporaryDirectory(context);
    const roadNetworkFile = path.join(tileCacheDirectory, "guinea.osm.pbf");
    await writeFile(roadNetworkFile, "<html>404 Not Found</html>");

    const pendingEngine = createValhallaEngine({ roadNetworkFile, tileCacheDirectory });

    await assert.rejects(pendingEngine, /Cannot build tiles from .*guinea\.osm\.pbf/);
  });
});
