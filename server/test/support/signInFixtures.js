// Each fixture takes the result of `startTestServer` as its first argument.
import { expectSuccess } from "./apiClient.js";
import { getSignInCode } from "./courierFixtures.js";

/** Requests a code for `phone`. Returns it as `code`, beside a `wrongCode` that differs from it. */
export async function requestSignInCode(testServer, phone, locale) {
  await expectSuccess(testServer.api.post("/auth/code", { phone, locale }));
  const code = getSignInCode(testServer, phone);
  return { code, wrongCode: code === "000000" ? "000001" : "000000" };
}
