import assert from "node:assert/strict";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, it } from "node:test";
import { createValhallaEngine } from "../src/adapters/valhalla.js";
import { createLocalConfig } from "./support/localConfig.js";
import { KALOUM, KIPE, MADINA, MATOTO, offsetPoint, OPEN_SEA, TAOUYAH } from "./support/places.js";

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

describe("calculateLowerBounds", () => {
  it("returns the length of the shortest path to each point, in metres", async () => {
    const lowerBounds = await engine.calculateLowerBounds(TAOUYAH, [KIPE, MADINA]);

    assert.deepEqual(lowerBounds.map(Math.round), [3685, 5134]);
  });

  it("never exceeds the route in either direction", async () => {
    const points = [-900, -450, -30, 30, 450, 900].flatMap((northMeters) =>
      [0, 40, 400, 800].map((eastMeters) => offsetPoint(TAOUYAH, { northMeters, eastMeters })),
    );

    const lowerBounds = await engine.calculateLowerBounds(TAOUYAH, points);

    for (const [index, point] of points.entries()) {
      const routes = [
        await engine.findRoute(point, TAOUYAH),
        await engine.findRoute(TAOUYAH, point),
      ];
      const routeMeters = Math.ceil(Math.min(...routes.map((route) => route.distanceMeters)));
      assert.ok(lowerBounds[index] <= routeMeters, `${lowerBounds[index]} m > ${routeMeters} m`);
    }
  });

  it("returns the same bound for a point when another one is off-road", async () => {
    const [expectedMeters] = await engine.calculateLowerBounds(TAOUYAH, [KIPE]);

    const [meters] = await engine.calculateLowerBounds(TAOUYAH, [KIPE, OPEN_SEA]);

    assert.equal(meters, expectedMeters);
  });

  it("returns Infinity for a point far out of pickup range", async () => {
    assert.deepEqual(await engine.calculateLowerBounds(KALOUM, [MATOTO]), [Infinity]);
  });

  it("returns 0 m when a point is outside the road network", async () => {
    assert.deepEqual(await engine.calculateLowerBounds(TAOUYAH, [{ lat: 0, lon: 0 }]), [0]);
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
