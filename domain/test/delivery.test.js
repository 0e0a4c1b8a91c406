import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  calculateDistanceMeters,
  canApplyStep,
  estimateDurationSeconds,
  isStepApplied,
} from "../src/index.js";

describe("canApplyStep", () => {
  for (const [state, step, expected] of [
    ["accepted", "at_pickup", true],
    ["accepted", "picked_up", false],
    ["picked_up", "delivered", true],
    ["picked_up", "cancelled", true],
    ["delivered", "cancelled", false],
    ["offered", "at_pickup", false],
  ]) {
    test(`is ${expected} for step ${step} in state ${state}`, () => {
      assert.equal(canApplyStep(state, step), expected);
    });
  }
});

describe("isStepApplied", () => {
  test("is true for a step before the current state", () => {
    assert.equal(isStepApplied({ state: "delivered" }, "at_pickup"), true);
  });

  test("is true for the courier's own cancellation", () => {
    assert.equal(isStepApplied({ state: "cancelled", cancelledBy: "courier" }, "cancelled"), true);
  });

  test("is false for a reviewer's cancellation", () => {
    assert.equal(
      isStepApplied({ state: "cancelled", cancelledBy: "reviewer" }, "cancelled"),
      false,
    );
  });
});

describe("estimateDurationSeconds", () => {
  for (const [vehicleType, expected] of [
    ["motorbike", 1260],
    ["car", 1800],
    ["bicycle", 2100],
  ]) {
    test(`takes ${expected} s for 7 km by ${vehicleType}`, () => {
      assert.equal(estimateDurationSeconds(7000, vehicleType), expected);
    });
  }
});

test("calculateDistanceMeters measures one degree of latitude as 111 195 m", () => {
  const distanceMeters = calculateDistanceMeters({ lat: 9, lon: -13 }, { lat: 10, lon: -13 });
  assert.equal(Math.round(distanceMeters), 111_195);
});
