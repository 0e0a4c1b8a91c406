import { ApiError } from "../platform/errors.js";
import { pingDatabase } from "./queries.js";

/** Checks the database only: the routing engine is loaded before the server listens. */
export async function checkHealth({ database }) {
  try {
    await pingDatabase(database);
  } catch (error) {
    throw new ApiError("service_unavailable", "The database check failed", { cause: error });
  }
  return { status: "ok" };
}
