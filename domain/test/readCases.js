import { readFileSync } from "node:fs";

export function readCases(fileName) {
  return JSON.parse(readFileSync(new URL(`cases/${fileName}`, import.meta.url), "utf8"));
}
