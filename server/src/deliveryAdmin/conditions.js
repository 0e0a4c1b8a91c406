// SQL conditions on a row of `deliveries` for the flags that depend on elapsed time.
import {
  STALLED_POSITION_TIMEOUT_MS,
  STALLED_STEP_TIMEOUT_MS,
  UNASSIGNED_FLAG_DELAY_MS,
} from "@kolikry/domain";
import sql from "sql-template-tag";
import { IS_ACTIVE_DELIVERY, IS_UNASSIGNED_DELIVERY } from "../deliveries/queries.js";
import { subtractDuration } from "../platform/clock.js";

const LAST_STEP_AT = sql`
  greatest(deliveries.accepted_at, deliveries.arrived_at, deliveries.picked_up_at)`;
const LAST_POSITION_AT = sql`
  (SELECT seen_at FROM positions WHERE positions.courier_id = deliveries.courier_id)`;

export function createUnassignedTimeoutCondition(now) {
  const cutoff = subtractDuration(now, UNASSIGNED_FLAG_DELAY_MS);
  return sql`(${IS_UNASSIGNED_DELIVERY} AND deliveries.created_at <= ${cutoff})`;
}

export function createContactTimeoutCondition(now) {
  const cutoff = subtractDuration(now, STALLED_POSITION_TIMEOUT_MS);
  return sql`(${IS_ACTIVE_DELIVERY} AND greatest(${LAST_STEP_AT}, ${LAST_POSITION_AT}) <= ${cutoff})`;
}

export function createStepTimeoutCondition(now) {
  const cutoff = subtractDuration(now, STALLED_STEP_TIMEOUT_MS);
  return sql`(${IS_ACTIVE_DELIVERY} AND ${LAST_STEP_AT} <= ${cutoff})`;
}

export function createStalledCondition(now) {
  return sql`(${createContactTimeoutCondition(now)} OR ${createStepTimeoutCondition(now)})`;
}
