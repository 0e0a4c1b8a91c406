import { MAX_BACKOFF_MS } from "../../services/retry.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

test("a phone in an unsupported language gets French", async () => {
  const { services } = await startServices({ isSignedIn: false, language: "ff" });

  expect(services.i18n.language).toBe("fr");
});

test("the chosen language survives a restart", async () => {
  const { services, relaunchServices } = await startServices({ language: "en" });
  services.language.setLanguage("fr");
  await flushPromises();

  expect((await relaunchServices()).i18n.language).toBe("fr");
});

test("a language chosen without network reaches the server later", async () => {
  const { server, services } = await startServices({ language: "en" });
  server.setReachable(false);
  services.language.setLanguage("fr");
  await flushPromises();

  server.setReachable(true);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(server.state.courier.locale).toBe("fr");
});
