import { flushPromises, signIn, startServices } from "../support/startServices.js";
import { buildCourier, buildDelivery, buildWallet } from "../support/fixtures.js";

jest.useFakeTimers();

const getStatus = (services) => services.session.store.getState().status;
const hasEndedNotice = (services) => services.session.noticeStore.getState().hasEnded;

test("a session survives a restart without network", async () => {
  const { server, relaunchServices } = await startServices();
  server.setReachable(false);

  const services = await relaunchServices();

  expect(getStatus(services)).toBe("signed_in");
  expect(services.courier.getData()).toEqual(server.state.courier);
});

test("the token is not written to ordinary storage", async () => {
  const { server, device } = await startServices();

  expect([...device.storage.items.values()].join()).not.toContain(server.state.token);
});

test("the app starts signed out when secure storage is unreadable", async () => {
  const { services } = await startServices({
    isSignedIn: false,
    prepare({ device }) {
      const throwKeystoreError = () => Promise.reject(new Error("Could not decrypt the value."));
      device.secureStorage.getItem = device.secureStorage.removeItem = throwKeystoreError;
    },
  });

  expect(getStatus(services)).toBe("signed_out");
});

test("a token left in the keychain by an earlier installation is discarded", async () => {
  const { device, relaunchServices } = await startServices();
  device.storage.items.clear();

  const services = await relaunchServices();

  expect(getStatus(services)).toBe("signed_out");
  expect(device.secureStorage.items.size).toBe(0);
});

test("the app starts signed out when its stored data is corrupt", async () => {
  const { device, relaunchServices } = await startServices();
  for (const key of device.storage.items.keys()) device.storage.items.set(key, "{corrupt");

  expect(getStatus(await relaunchServices())).toBe("signed_out");
});

test("a session that the server ends leaves a notice, also after a restart", async () => {
  const { server, relaunchServices } = await startServices();
  server.endSession();
  await flushPromises();

  const services = await relaunchServices();

  expect(getStatus(services)).toBe("signed_out");
  expect(hasEndedNotice(services)).toBe(true);
});

test("a 401 response ends the session", async () => {
  const { server, services } = await startServices();
  server.state.token = null;

  await services.wallet.refreshData();

  expect(getStatus(services)).toBe("signed_out");
});

test("signing out leaves no notice when the socket closes before the response", async () => {
  const { server, services } = await startServices();
  server.overrideRoute("DELETE /auth/session", server.endSession);

  await services.account.signOut();

  expect(getStatus(services)).toBe("signed_out");
  expect(hasEndedNotice(services)).toBe(false);
});

test("signing out erases the courier's data from the phone", async () => {
  const { server, device, services } = await startServices();
  services.application.saveDraft({ values: { fullName: "Mamadou Diallo" }, stepIndex: 0 });

  await services.account.signOut();
  await flushPromises();

  const storedText = [...device.storage.items.values()].join();
  expect(storedText).not.toContain("Mamadou");
  expect(storedText).not.toContain(server.state.courier.id);
  expect(device.secureStorage.items.size).toBe(0);
});

test("signing out is refused while a step is queued", async () => {
  const activeDelivery = buildDelivery({ state: "picked_up" });
  const { server, services } = await startServices({ activeDelivery });
  server.setReachable(false);
  await services.deliveries.submitStep(activeDelivery.id, "delivered");

  await expect(services.account.signOut()).rejects.toMatchObject({ code: "delivery_active" });
});

test("a response to an ended session does not reach the next courier", async () => {
  const { server, services } = await startServices({ wallet: buildWallet({ balanceGnf: 9000 }) });
  const releaseResponse = server.holdResponses("GET /wallet");
  services.wallet.refreshData();
  await flushPromises();
  server.endSession();
  Object.assign(server.state, { courier: buildCourier({ id: "other" }), wallet: buildWallet() });
  await signIn({ services, server });
  const balances = [];
  services.wallet.subscribe((wallet) => balances.push(wallet.balanceGnf));

  releaseResponse();
  await flushPromises();

  expect(balances).toEqual([0]);
});
