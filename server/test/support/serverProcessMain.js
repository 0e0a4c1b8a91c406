// The child process of `startServerProcess`.
import * as courierFixtures from "./courierFixtures.js";
import * as deliveryFixtures from "./deliveryFixtures.js";
import * as operationsFixtures from "./operationsFixtures.js";
import * as reviewerFixtures from "./reviewerFixtures.js";
import { startTestServer } from "./testServer.js";

const FIXTURES = {
  ...courierFixtures,
  ...deliveryFixtures,
  ...operationsFixtures,
  ...reviewerFixtures,
  advanceClock: ({ advanceClock }, durationMs) => advanceClock(durationMs),
};

const testServer = await startTestServer(JSON.parse(process.env.TEST_SERVER_OPTIONS));

process.on("message", async ({ callId, name, parameters }) => {
  try {
    process.send({ callId, result: await FIXTURES[name](testServer, ...parameters) });
  } catch (error) {
    process.send({ callId, errorMessage: error.stack });
  }
});
process.on("disconnect", testServer.close);
process.send({
  callId: 0,
  result: { url: testServer.url, databaseUrl: testServer.config.databaseUrl },
});
