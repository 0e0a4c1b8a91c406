import { SECOND_MS } from "@kolikry/domain";
import { useInterval } from "@mantine/hooks";
import { useState } from "react";

const TICK_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the current Date, renewed so that waiting times grow while the data stays the same. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), TICK_INTERVAL_MS, { autoInvoke: true });
  return now;
}
